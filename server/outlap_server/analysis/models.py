from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from outlap_server.sync.models import RecordRow


class WearAnalysisRow(RecordRow):
    __tablename__ = "wear_analyses"

    session_id: Mapped[str] = mapped_column(index=True)
    tire: Mapped[str]
    photo_ids: Mapped[dict[str, str]] = mapped_column(JSONB)
    context: Mapped[dict[str, Any]] = mapped_column(JSONB)
    corrections: Mapped[dict[str, str | None]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    status: Mapped[str] = mapped_column(index=True)
    photo_findings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    findings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    suggestions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
