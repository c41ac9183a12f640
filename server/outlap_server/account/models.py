from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from outlap_server.database import Base


class User(Base):
    """An account. Every table of its data refers to it with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The last revision given to one of this user's records.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Includes tombstones.
    record_count: Mapped[int] = mapped_column(default=0)
