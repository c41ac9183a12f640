from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from outlap_server.account.models import User
from outlap_server.database import Base
from outlap_server.sync.models import RecordRow


class WearPhotoRow(RecordRow):
    __tablename__ = "wear_photos"

    session_id: Mapped[str] = mapped_column(index=True)
    tire: Mapped[str]
    zone: Mapped[str]
    taken_at: Mapped[datetime]


class PhotoFile(Base):
    """The JPEG bytes of the `WearPhotoRow` whose id is `photo_id`."""

    __tablename__ = "photo_files"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    photo_id: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
