"""A local HTTP server that answers like Open-Meteo, for the tests and the benchmark."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time, timedelta, timezone
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any
from urllib.parse import parse_qsl, urlsplit
from zoneinfo import ZoneInfo

from dev.ports import LOOPBACK_HOST

# One past day and eight forecast days.
HOUR_COUNT = 9 * 24


def build_source_response(now: datetime, time_zone: str) -> dict[str, Any]:
    """Like the source, counts days with the one UTC offset that applies at `now`."""
    local_now = now.astimezone(ZoneInfo(time_zone))
    fixed_zone = timezone(local_now.utcoffset() or timedelta())
    start = datetime.combine(local_now.date() - timedelta(days=1), time.min, fixed_zone)
    values = {"temperature_2m": 24.3, "weather_code": 0, "is_day": 1, "precipitation": 0.0}
    return {
        "timezone": time_zone,
        "current": {"time": int(now.timestamp()), "interval": 900, **values},
        "hourly": {
            "time": [int(start.timestamp()) + 3600 * index for index in range(HOUR_COUNT)],
            **{name: [value] * HOUR_COUNT for name, value in values.items()},
        },
    }


class OpenMeteoMock(ThreadingHTTPServer):
    def __init__(self, response: dict[str, Any]) -> None:
        super().__init__((LOOPBACK_HOST, 0), RequestHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}/v1/forecast"
        self.response = response
        self.status = 200
        self.truncated_length: int | None = None
        self.is_silent = False
        self.stop_event = Event()
        self.queries: list[dict[str, str]] = []


class RequestHandler(BaseHTTPRequestHandler):
    server: OpenMeteoMock

    def do_GET(self) -> None:
        mock = self.server
        mock.queries.append(dict(parse_qsl(urlsplit(self.path).query)))
        if mock.is_silent:
            mock.stop_event.wait()
            return
        self.send_response_only(mock.status)
        self.end_headers()
        self.wfile.write(json.dumps(mock.response).encode()[: mock.truncated_length])


@contextmanager
def run_open_meteo_mock(response: dict[str, Any]) -> Iterator[OpenMeteoMock]:
    with OpenMeteoMock(response) as mock:
        Thread(target=mock.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield mock
        finally:
            mock.stop_event.set()
            mock.shutdown()
