from fastapi import APIRouter, Request, Response, status
from fastapi.concurrency import run_in_threadpool

from outlap_server.auth.dependencies import CurrentUserId
from outlap_server.database import DatabaseDependency
from outlap_server.errors import ErrorCode, declare_errors
from outlap_server.settings import SettingsDependency
from outlap_server.sync.record_fields import RecordId
from outlap_server.traces import service
from outlap_server.traces.schemas import TraceFile

MAX_TRACE_BYTES = 16 * 1024**2

TRACE_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/TraceFile"}}},
}

router = APIRouter(prefix="/traces", tags=["traces"], max_body_size=MAX_TRACE_BYTES)


@router.put(
    "/{session_id}",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND, ErrorCode.QUOTA_EXCEEDED),
    openapi_extra={"requestBody": TRACE_REQUEST_BODY},
)
async def put_trace(
    session_id: RecordId,
    request: Request,
    user_id: CurrentUserId,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> None:
    """Stores or replaces the trace of a session that has synced."""
    # A body parameter would be read before authentication, and parsed on the event loop.
    content = await request.body()
    await run_in_threadpool(service.write_trace, database, settings, user_id, session_id, content)


@router.get(
    "/{session_id}",
    response_model=TraceFile,
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND),
)
def get_trace(
    session_id: RecordId, user_id: CurrentUserId, database: DatabaseDependency
) -> Response:
    return Response(
        service.read_trace(database, user_id, session_id), media_type="application/json"
    )
