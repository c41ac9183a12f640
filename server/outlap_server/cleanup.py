"""Deletes rows whose `expires_at` has passed. Queries ignore them already; this frees the space."""

import asyncio
import logging

from sqlalchemy import delete, func
from sqlalchemy.exc import SQLAlchemyError

from outlap_server.auth.models import Login, SignInCode
from outlap_server.database import Database
from outlap_server.rate_limits.models import RateLimitCounter
from outlap_server.weather.models import CachedForecast

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 600


def delete_expired_rows(database: Database) -> None:
    for model in (SignInCode, Login, RateLimitCounter, CachedForecast):
        with database.begin() as db:
            db.execute(delete(model).where(model.expires_at < func.now()))


async def delete_expired_rows_periodically(database: Database) -> None:
    while True:
        await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)
        try:
            await asyncio.to_thread(delete_expired_rows, database)
        except SQLAlchemyError:
            logger.exception("Deleting expired rows failed")
