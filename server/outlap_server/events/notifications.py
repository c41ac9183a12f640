from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "user_changed"


def notify_user(db: Session, user_id: UUID) -> None:
    """When `db` commits, makes the user's WebSockets on every worker check for changes."""
    db.execute(select(func.pg_notify(CHANNEL, str(user_id))))
