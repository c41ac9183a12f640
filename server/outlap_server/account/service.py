from uuid import UUID

from sqlalchemy import delete, true

from outlap_server.account.models import User
from outlap_server.account.schemas import JournalExport
from outlap_server.auth.codes import delete_code
from outlap_server.database import Database
from outlap_server.events.notifications import notify_user
from outlap_server.schemas import get_current_instant
from outlap_server.settings import Settings
from outlap_server.sync.kinds import RECORD_KINDS
from outlap_server.sync.schemas import Records
from outlap_server.sync.store import open_record_store


def export_journal(database: Database, user_id: UUID) -> JournalExport:
    with open_record_store(database, user_id) as store:
        records = {
            kind: store.read_records(
                kind, true() if kind.exports_tombstones else kind.model.deleted.is_(False)
            ).values()
            for kind in RECORD_KINDS
        }
    return JournalExport(
        format="outlap-journal",
        version=1,
        exported_at=get_current_instant(),
        records=Records.from_kinds(records),
    )


def delete_account(database: Database, settings: Settings, user_id: UUID) -> None:
    """Deletes the user, which cascades to every record, file and login."""
    with database.begin() as db:
        if email := db.scalar(delete(User).where(User.id == user_id).returning(User.email)):
            delete_code(db, settings, email)
            notify_user(db, user_id)
