from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from outlap_server.database import Database
from outlap_server.errors import ApiError, ErrorCode, describe_validation_errors
from outlap_server.settings import Settings
from outlap_server.sync.kinds import SESSION
from outlap_server.sync.store import open_record_store
from outlap_server.traces.models import Trace
from outlap_server.traces.schemas import TraceFile


def write_trace(
    database: Database, settings: Settings, user_id: UUID, session_id: str, content: bytes
) -> None:
    try:
        TraceFile.model_validate_json(content)
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error

    # The store's lock orders this against the session's deletion and against other uploads.
    with open_record_store(database, user_id) as store:
        session = store.read_record(SESSION, session_id)
        if session is None or session.deleted:
            raise ApiError(ErrorCode.NOT_FOUND, "The session is deleted or has not synced.")
        max_bytes = settings.max_trace_bytes_per_account
        if count_other_trace_bytes(store.db, user_id, session_id) + len(content) > max_bytes:
            message = f"The account's traces would exceed {max_bytes} bytes."
            raise ApiError(ErrorCode.QUOTA_EXCEEDED, message)
        statement = insert(Trace).values(user_id=user_id, session_id=session_id, content=content)
        store.db.execute(
            statement.on_conflict_do_update(
                index_elements=[Trace.user_id, Trace.session_id],
                set_={"content": statement.excluded.content},
            )
        )


def read_trace(database: Database, user_id: UUID, session_id: str) -> bytes:
    with database.begin() as db:
        trace = db.get(Trace, (user_id, session_id))
    if trace is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The session has no trace.")
    return trace.content


def count_other_trace_bytes(db: Session, user_id: UUID, session_id: str) -> int:
    byte_count = db.scalar(
        select(func.sum(func.octet_length(Trace.content))).where(
            Trace.user_id == user_id, Trace.session_id != session_id
        )
    )
    return byte_count or 0
