from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from outlap_server.database import Base


class RateLimitCounter(Base):
    """The number of requests in one fixed window.

    The table is unlogged, so counting a request does not wait for a disk flush. A PostgreSQL crash
    resets the counters.
    """

    __tablename__ = "rate_limit_counters"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
