"""ASGI middleware that applies to every HTTP request."""

import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from outlap_server.errors import ErrorCode, build_error_response

access_logger = logging.getLogger("outlap_server.access")


class AccessLogMiddleware:
    """Logs the route's template, never the client address, the path's ids or the query string."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                access_logger.info(
                    "%s %s %d %.0f ms",
                    scope.get("method"),
                    scope["route"].path if "route" in scope else "(no route)",
                    message["status"],
                    (time.perf_counter() - start_time) * 1000,
                )
            await send(message)

        await self.app(scope, receive, send_and_log)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 response of `max_body_size` with the JSON error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                response = build_error_response(
                    ErrorCode.BODY_TOO_LARGE, "The request body exceeds this route's size limit."
                )
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
