"""Writes the one `wearAnalysis` record of each session and tire."""

from uuid import UUID, uuid5

from outlap_server.analysis.advice.rules import select_suggestions
from outlap_server.analysis.schemas import (
    AnalysisRequest,
    PhotoIds,
    WearAnalysis,
    WearCorrections,
    WearFinding,
)
from outlap_server.database import Database
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.photos.service import find_missing_photo_ids
from outlap_server.schemas import get_current_instant
from outlap_server.settings import Settings
from outlap_server.sync.kinds import SESSION, WEAR_ANALYSIS
from outlap_server.sync.store import (
    MILLISECOND,
    RecordStore,
    describe_record_quota,
    open_record_store,
)

CORRECTION_EVIDENCE = "You chose this from the wear guide."


def request_analysis(
    database: Database, settings: Settings, user_id: UUID, request: AnalysisRequest
) -> WearAnalysis:
    """Stores `request`. The result is `done` at once if these photos are already analyzed."""
    analysis_id = str(uuid5(UUID(request.session_id), request.tire))
    with open_record_store(database, user_id) as store:
        session = store.read_record(SESSION, request.session_id)
        if session is not None and session.deleted:
            raise ApiError(ErrorCode.NOT_FOUND, "The session is deleted.")
        stored = read_analysis(store, analysis_id)
        analysis = create_pending_analysis(analysis_id, request, stored)
        if stored and stored.status == "done" and has_photos(stored, request.photo_ids):
            analysis = add_result(analysis, stored.photo_findings)
        else:
            check_photos_uploaded(store, request.photo_ids)
        max_record_count = settings.max_records_per_account
        if stored is None and not store.reserve_record(max_record_count):
            raise ApiError(ErrorCode.QUOTA_EXCEEDED, describe_record_quota(max_record_count))
        return analysis if analysis == stored else write_analysis(store, analysis)


def find_pending_analysis(
    database: Database, user_id: UUID, analysis_id: str
) -> WearAnalysis | None:
    with open_record_store(database, user_id) as store:
        analysis = read_analysis(store, analysis_id)
    return analysis if analysis and analysis.status == "pending" and not analysis.deleted else None


def finish_analysis(
    database: Database,
    user_id: UUID,
    started: WearAnalysis,
    photo_findings: list[WearFinding] | None,
) -> None:
    """Stores the result for the photos of `started`, or a failure if `photo_findings` is None.

    It does nothing if the record was finished, deleted or given other photos in the meantime.
    """
    with open_record_store(database, user_id) as store:
        stored = read_analysis(store, started.id)
        if not (stored and stored.status == "pending" and has_photos(stored, started.photo_ids)):
            return
        if photo_findings is None:
            write_analysis(store, stored.model_copy(update={"status": "failed"}))
        else:
            write_analysis(store, add_result(stored, photo_findings))


def has_photos(analysis: WearAnalysis, photo_ids: PhotoIds) -> bool:
    return not analysis.deleted and analysis.photo_ids == photo_ids


def create_pending_analysis(
    analysis_id: str, request: AnalysisRequest, stored: WearAnalysis | None
) -> WearAnalysis:
    now = get_current_instant()
    return WearAnalysis(
        **dict(request),
        id=analysis_id,
        updated_at=stored.updated_at if stored else now,
        deleted=False,
        created_at=stored.created_at if stored else now,
        status="pending",
        photo_findings=[],
        findings=[],
        suggestions=[],
    )


def add_result(analysis: WearAnalysis, photo_findings: list[WearFinding]) -> WearAnalysis:
    findings = [apply_correction(finding, analysis.corrections) for finding in photo_findings]
    conditions = [finding.condition for finding in findings]
    return analysis.model_copy(
        update={
            "status": "done",
            "photo_findings": photo_findings,
            "findings": findings,
            "suggestions": select_suggestions(conditions, analysis.tire, analysis.context),
        }
    )


def apply_correction(finding: WearFinding, corrections: WearCorrections) -> WearFinding:
    condition = getattr(corrections, finding.zone)
    if condition is None:
        return finding
    return WearFinding(
        zone=finding.zone,
        condition=condition,
        confidence=1,
        evidence=CORRECTION_EVIDENCE,
        problem=None,
        is_corrected=True,
    )


def check_photos_uploaded(store: RecordStore, photo_ids: PhotoIds) -> None:
    if missing_ids := find_missing_photo_ids(store.db, store.user.id, dict(photo_ids).values()):
        message = f"These photos are deleted or have not been uploaded: {', '.join(missing_ids)}."
        raise ApiError(ErrorCode.NOT_FOUND, message)


def read_analysis(store: RecordStore, analysis_id: str) -> WearAnalysis | None:
    record = store.read_record(WEAR_ANALYSIS, analysis_id)
    return record if isinstance(record, WearAnalysis) else None


def write_analysis(store: RecordStore, analysis: WearAnalysis) -> WearAnalysis:
    """Writes `analysis` with an `updated_at` later than the version that it replaces."""
    updated_at = max(get_current_instant(), analysis.updated_at + MILLISECOND)
    written = analysis.model_copy(update={"updated_at": updated_at})
    store.write_records(WEAR_ANALYSIS, [written])
    return written
