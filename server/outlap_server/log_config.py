"""Logging that holds no email address, client address, coordinate, token or journal content."""

import logging
import traceback
from types import TracebackType
from typing import Any

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Prints an exception's type and stack without its message.

    Messages from the database, SMTP and validation quote the values that caused them.
    """

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802 (overrides logging.Formatter)
        lines: list[str] = []
        error = ei[1]
        while error is not None:
            lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
            lines.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(lines).rstrip()


def is_not_websocket_handshake(record: logging.LogRecord) -> bool:
    """Filters uvicorn's handshake lines, which hold the client address and the query string."""
    return '"WebSocket ' not in str(record.msg)


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(message)s"}
    },
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "formatter": "redacting",
            "filters": [is_not_websocket_handshake],
        }
    },
    # Libraries stay at WARNING: httpx logs each URL, with its coordinates, at INFO.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"outlap_server": {"level": "INFO"}, "uvicorn.error": {"level": "INFO"}},
}
