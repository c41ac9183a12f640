from fastapi import APIRouter

from outlap_server.auth.dependencies import CurrentUserId, TokenCheckedRoute
from outlap_server.database import DatabaseDependency
from outlap_server.errors import ErrorCode, declare_errors
from outlap_server.settings import SettingsDependency
from outlap_server.sync import service
from outlap_server.sync.schemas import SyncRequest, SyncResponse

MAX_SYNC_BODY_BYTES = 8 * 1024**2

router = APIRouter(tags=["sync"], max_body_size=MAX_SYNC_BODY_BYTES, route_class=TokenCheckedRoute)


@router.post("/sync", responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.CURSOR_AHEAD))
def sync_records(
    body: SyncRequest,
    user_id: CurrentUserId,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> SyncResponse:
    """Stores the pushed records by last write wins, and returns one page of newer records."""
    return service.sync_records(database, settings, user_id, body)
