from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_midnight(instant: datetime, time_zone: ZoneInfo, day_offset: int = 0) -> datetime:
    """Returns the UTC instant that starts the local day `day_offset` days after `instant`'s."""
    local_date = instant.astimezone(time_zone).date() + timedelta(days=day_offset)
    return datetime.combine(local_date, time.min, time_zone).astimezone(UTC)
