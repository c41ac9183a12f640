"""The app factory. Each entry passes its own mailer and weather source."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from outlap_server.account.router import router as account_router
from outlap_server.analysis.jobs import AnalysisRunner
from outlap_server.analysis.router import router as analysis_router
from outlap_server.auth.mailer import Mailer
from outlap_server.auth.router import router as auth_router
from outlap_server.cleanup import delete_expired_rows_periodically
from outlap_server.database import create_database_engine
from outlap_server.errors import add_error_handlers
from outlap_server.events.listener import EventListener
from outlap_server.events.router import router as events_router
from outlap_server.health.router import router as health_router
from outlap_server.middleware import AccessLogMiddleware, BodyLimitErrorMiddleware
from outlap_server.photos.router import router as photos_router
from outlap_server.settings import Settings
from outlap_server.sync.router import router as sync_router
from outlap_server.traces.router import router as traces_router
from outlap_server.weather.router import router as weather_router
from outlap_server.weather.source import WeatherSource

DEFAULT_MAX_BODY_BYTES = 16 * 1024
GZIP_LEVEL = 4

ROUTERS = (
    health_router,
    weather_router,
    auth_router,
    account_router,
    sync_router,
    traces_router,
    photos_router,
    analysis_router,
    events_router,
)


def create_app(settings: Settings, mailer: Mailer, weather_source: WeatherSource | None) -> FastAPI:
    """Without a `weather_source`, `GET /weather` answers `weather_unavailable`."""
    app = create_api()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.weather_source = weather_source
    return app


def create_api() -> FastAPI:
    """Returns the routes and middleware alone, which is enough to describe the API."""
    app = FastAPI(
        title="Outlap",
        version="1",
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        openapi_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    # FastAPI's own `max_body_size` would wrap all middleware, so its 413 could not be replaced.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    app.state.database = sessionmaker(engine, expire_on_commit=False)
    app.state.event_listener = EventListener(settings.database_url)
    app.state.analysis_runner = AnalysisRunner(app.state.database)
    tasks = [
        asyncio.create_task(app.state.analysis_runner.resume_periodically()),
        asyncio.create_task(app.state.event_listener.listen()),
        asyncio.create_task(delete_expired_rows_periodically(app.state.database)),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    engine.dispose()
