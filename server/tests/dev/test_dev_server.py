import os
import subprocess
import sys
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.ports import find_free_port
from dev.server_process import SERVER_DIRECTORY

EMAIL = {"email": "rider@example.com"}


@pytest.fixture
def start_dev_app(database, database_url, tmp_path, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    @contextmanager
    def start(client_host="127.0.0.1"):
        with TestClient(create_dev_app(tmp_path / "secret"), client=(client_host, 50000)) as client:
            yield client

    return start


def sign_in(client):
    client.post("/auth/request", json=EMAIL)
    code = client.get("/dev/sign-in-code", params=EMAIL).json()
    return client.post("/auth/verify", json=EMAIL | code)


def test_one_client_signs_in_past_the_production_limits(start_dev_app):
    with start_dev_app() as client:
        assert {sign_in(client).status_code for _ in range(31)} == {200}


def test_code_is_not_served_to_the_local_network(start_dev_app):
    with start_dev_app("192.168.1.20") as client:
        client.post("/auth/request", json=EMAIL)

        assert client.get("/dev/sign-in-code", params=EMAIL).status_code == 404


def test_production_app_has_no_code_route(client):
    client.post("/auth/request", json=EMAIL)

    assert client.get("/dev/sign-in-code", params=EMAIL).json()["message"] == "Not Found"


def test_token_survives_a_restart(start_dev_app):
    with start_dev_app() as client:
        headers = {"Authorization": f"Bearer {sign_in(client).json()['accessToken']}"}

    with start_dev_app() as client:
        assert client.get("/export", headers=headers).status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.20:8081", True),
        ("https://example.com", False),
        ("https://10.0.0.1.example.com", False),
    ],
)
def test_cors_allows_only_local_origins(start_dev_app, origin, is_allowed):
    with start_dev_app() as client:
        response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_canned_week_has_a_cold_morning_a_hot_day_and_rain(start_dev_app):
    with start_dev_app() as client:
        hourly = client.get("/weather?lat=38.16&lon=-122.46").json()["hourly"]

    temperatures = [hour["ambientC"] for hour in hourly]
    assert (min(temperatures), max(temperatures)) == (1, 40)
    assert sum(hour["rain"] for hour in hourly) == 15


def test_exits_with_a_plain_message_without_postgresql():
    environment = os.environ | {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/outlap"}

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 1
    assert result.stderr.startswith("The server did not start: PostgreSQL at")
