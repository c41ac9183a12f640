from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from outlap_server.database import Base
from outlap_server.sync.models import SessionRow


class Trace(Base):
    """A session's trace file, as the bytes that were uploaded."""

    __tablename__ = "traces"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "session_id"], [SessionRow.user_id, SessionRow.id], ondelete="CASCADE"
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
