from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from outlap_server.account.models import User
from outlap_server.database import Base


class SignInCode(Base):
    """The latest code sent to an address. The address itself is stored only once it is verified."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Login(Base):
    """One signed-in phone. Deleting the row invalidates its access and refresh tokens at once."""

    __tablename__ = "logins"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str]
    expires_at: Mapped[datetime]
