"""Runs an app factory under uvicorn."""

import uvicorn

from outlap_server.log_config import LOG_CONFIG
from outlap_server.settings import ListenSettings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 15


def serve_app(factory_path: str, listen: ListenSettings) -> None:
    """Serves the app that the function at `factory_path` ("module:name") returns."""
    uvicorn.run(
        factory_path,
        factory=True,
        host=listen.host,
        port=listen.port,
        workers=listen.workers,
        access_log=False,
        log_config=LOG_CONFIG,
        server_header=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )
