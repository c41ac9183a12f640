from typing import Literal

from outlap_server.schemas import ApiModel, Instant
from outlap_server.sync.schemas import Records


class JournalExport(ApiModel):
    """The same format that the app exports and restores. It has no trace or photo files."""

    format: Literal["outlap-journal"]
    version: Literal[1]
    exported_at: Instant
    records: Records
