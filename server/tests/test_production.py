import logging
import os
from datetime import UTC, datetime

import httpx
import pytest
from websockets.sync.client import connect

from dev.open_meteo_mock import build_source_response, run_open_meteo_mock
from dev.server_process import run_server_process
from outlap_server.log_config import RedactingFormatter
from outlap_server.production import create_production_app, main

REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///outlap",
    "JWT_SECRET": "s" * 32,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "outlap@example.com",
}


@pytest.fixture
def environment(monkeypatch):
    monkeypatch.setattr(os, "environ", dict(REQUIRED_ENVIRONMENT))
    return os.environ


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_refuses_to_start_without_a_required_setting(environment, name):
    del environment[name]

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        main()


def test_refuses_a_short_secret_without_printing_it(environment):
    environment["JWT_SECRET"] = "too-short"

    with pytest.raises(SystemExit, match=r"JWT_SECRET: .* at least 32") as exit_info:
        main()

    assert "too-short" not in str(exit_info.value)


@pytest.mark.usefixtures("environment")
def test_weather_has_no_default_source():
    assert create_production_app().state.weather_source is None


def test_log_holds_no_personal_data(settings, user, tmp_path):
    log_path = tmp_path / "server.log"
    with (
        run_open_meteo_mock(build_source_response(datetime.now(UTC), "UTC")) as source,
        run_server_process(
            settings, {"WORKERS": "1", "WEATHER_URL": source.url}, log_path
        ) as server,
        httpx.Client(base_url=server.url, headers={"X-Forwarded-For": "192.0.2.77"}) as client,
    ):
        client.get("/weather?lat=38.16&lon=-122.46")
        client.post("/auth/request", json={"email": user.email})
        client.get(f"/traces/{user.id}", headers=user.auth_headers)
        socket_url = server.url.replace("http", "ws")
        with connect(f"{socket_url}/events?token={user.access_token}") as socket:
            socket.send(f'{{"accessToken": "{user.access_token}"}}')
            socket.recv()

    log = log_path.read_text()
    for line in ("GET /weather 200", "POST /auth/request 503", "GET /traces/{session_id} 404"):
        assert line in log
    for value in ("38.16", "122.46", "192.0.2.77", user.email, str(user.id), user.access_token):
        assert value not in log


def test_logged_exception_has_its_types_and_stack_without_its_messages():
    private_value = "rider@example.com"
    with pytest.raises(RuntimeError) as error_info:
        raise RuntimeError(private_value) from KeyError(private_value)
    exc_info = (error_info.type, error_info.value, error_info.tb)

    text = RedactingFormatter().format(logging.makeLogRecord({"exc_info": exc_info}))

    assert "builtins.RuntimeError" in text
    assert "builtins.KeyError" in text
    assert "test_production.py" in text
    assert private_value not in text
