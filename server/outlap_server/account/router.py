from fastapi import APIRouter, status

from outlap_server.account import service
from outlap_server.account.schemas import JournalExport
from outlap_server.auth.dependencies import CurrentUserId
from outlap_server.database import DatabaseDependency
from outlap_server.errors import ErrorCode, declare_errors
from outlap_server.rate_limits.service import HOUR, RateLimit, enforce_rate_limit
from outlap_server.settings import SettingsDependency

router = APIRouter(tags=["account"], responses=declare_errors(ErrorCode.UNAUTHORIZED))


@router.get("/export")
def export_journal(
    user_id: CurrentUserId, database: DatabaseDependency, settings: SettingsDependency
) -> JournalExport:
    """Returns every live record, and the deleted bikes and tracks that history may name."""
    limit = RateLimit("exports", settings.exports_per_account_per_hour, HOUR)
    enforce_rate_limit(database, settings, limit, str(user_id))
    return service.export_journal(database, user_id)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(
    user_id: CurrentUserId, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    """Deletes the account with all of its data, and invalidates its tokens."""
    service.delete_account(database, settings, user_id)
