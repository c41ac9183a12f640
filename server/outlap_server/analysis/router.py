from fastapi import APIRouter, BackgroundTasks

from outlap_server.analysis import service
from outlap_server.analysis.jobs import AnalysisRunnerDependency
from outlap_server.analysis.schemas import AnalysisRequest, WearAnalysis
from outlap_server.auth.dependencies import CurrentUserId
from outlap_server.database import DatabaseDependency
from outlap_server.errors import ErrorCode, declare_errors
from outlap_server.rate_limits.service import HOUR, RateLimit, enforce_rate_limit
from outlap_server.settings import SettingsDependency

router = APIRouter(tags=["analysis"])


@router.post(
    "/analysis",
    responses=declare_errors(ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND, ErrorCode.QUOTA_EXCEEDED),
)
def request_analysis(
    body: AnalysisRequest,
    user_id: CurrentUserId,
    database: DatabaseDependency,
    settings: SettingsDependency,
    runner: AnalysisRunnerDependency,
    background_tasks: BackgroundTasks,
) -> WearAnalysis:
    """Creates or replaces the analysis of one tire in one session.

    New photos give a `pending` record, whose result arrives by sync. With the photos of a finished
    analysis, the corrections and context are applied at once.
    """
    limit = RateLimit("analysis requests", settings.analysis_requests_per_account_per_hour, HOUR)
    enforce_rate_limit(database, settings, limit, str(user_id))
    analysis = service.request_analysis(database, settings, user_id, body)
    if analysis.status == "pending":
        background_tasks.add_task(runner.run, user_id, analysis.id)
    return analysis
