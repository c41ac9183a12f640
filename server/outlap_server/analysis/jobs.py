"""Runs pending analyses off the event loop. The pending rows are the queue."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import Annotated, get_args
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from PIL import Image
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from outlap_server.analysis.models import WearAnalysisRow
from outlap_server.analysis.schemas import PhotoIds, WearFinding
from outlap_server.analysis.service import find_pending_analysis, finish_analysis
from outlap_server.analysis.vision.pipeline import analyze_photo
from outlap_server.auth.access_tokens import UnauthorizedError
from outlap_server.database import Database
from outlap_server.photos.records import Zone
from outlap_server.photos.service import read_photo

logger = logging.getLogger(__name__)

RESUME_INTERVAL_SECONDS = 60


def analyze_zone(zone: Zone, content: bytes) -> WearFinding:
    result = analyze_photo(Image.open(BytesIO(content)))
    return WearFinding(
        zone=zone,
        condition=result.condition,
        confidence=result.confidence,
        evidence=result.evidence,
        problem=result.problem,
        is_corrected=False,
    )


def analyze_zones(database: Database, user_id: UUID, photo_ids: PhotoIds) -> list[WearFinding]:
    zones = get_args(Zone)
    contents = [read_photo(database, user_id, getattr(photo_ids, zone)) for zone in zones]
    # The image filters release the interpreter lock, so the zones run in parallel.
    with ThreadPoolExecutor(len(zones)) as executor:
        return list(executor.map(analyze_zone, zones, contents))


def run_analysis(database: Database, user_id: UUID, analysis_id: str) -> None:
    """Holds no transaction while it computes. Two workers may both run it; one result is kept."""
    analysis = find_pending_analysis(database, user_id, analysis_id)
    if analysis is None:
        return
    try:
        findings = analyze_zones(database, user_id, analysis.photo_ids)
    except SQLAlchemyError:
        raise
    except Exception:
        # Left pending, an analysis with a deleted or unreadable photo would be retried forever.
        logger.exception("A wear analysis failed")
        findings = None
    finish_analysis(database, user_id, analysis, findings)


def list_pending_analyses(database: Database) -> list[tuple[UUID, str]]:
    query = (
        select(WearAnalysisRow.user_id, WearAnalysisRow.id)
        .where(WearAnalysisRow.status == "pending", WearAnalysisRow.deleted.is_(False))
        .order_by(WearAnalysisRow.updated_at)
    )
    with database.begin() as db:
        return [(user_id, analysis_id) for user_id, analysis_id in db.execute(query)]


class AnalysisRunner:
    """Runs one analysis at a time in each worker, so a backlog cannot starve requests."""

    def __init__(self, database: Database) -> None:
        self.database = database
        self.lock = asyncio.Lock()

    async def run(self, user_id: UUID, analysis_id: str) -> None:
        async with self.lock:
            try:
                await asyncio.to_thread(run_analysis, self.database, user_id, analysis_id)
            except UnauthorizedError:
                logger.info("A wear analysis was dropped because its account is deleted")
            except Exception:
                # An error that escaped would end `resume_periodically` for every account.
                logger.exception("A wear analysis stays pending after an error")

    async def resume_periodically(self) -> None:
        """Runs the analyses that a restart, a crashed worker or an outage left pending."""
        while True:
            try:
                for user_id, analysis_id in await asyncio.to_thread(
                    list_pending_analyses, self.database
                ):
                    await self.run(user_id, analysis_id)
            except SQLAlchemyError:
                logger.exception("Listing pending wear analyses failed")
            await asyncio.sleep(RESUME_INTERVAL_SECONDS)


async def get_analysis_runner(connection: HTTPConnection) -> AnalysisRunner:
    runner: AnalysisRunner = connection.app.state.analysis_runner
    return runner


AnalysisRunnerDependency = Annotated[AnalysisRunner, Depends(get_analysis_runner)]
