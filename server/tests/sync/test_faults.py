"""A push that is interrupted after its bike is written and before its session is."""

from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from dev.sample_records import build_bike, build_session
from dev.server_process import run_server_process
from tests.faults import drop_blocked_connection, lock_table, wait_until_blocked
from tests.helpers import WAIT_TIMEOUT_SECONDS, get_error

RECORDS = {"bike": [build_bike()], "session": [build_session()]}


def post_records(client, user):
    return client.post("/sync", json={"cursor": 0, "records": RECORDS}, headers=user.auth_headers)


@pytest.fixture
def post_with_dropped_connection(client, user, database, execute_sql):
    def post():
        with ThreadPoolExecutor() as executor, lock_table(database, "sessions"):
            response = executor.submit(post_records, client, user)
            drop_blocked_connection(execute_sql)
        return response.result()

    return post


def test_dropped_connection_answers_503(post_with_dropped_connection):
    assert get_error(post_with_dropped_connection()) == (503, "database_unavailable")


def test_push_can_be_repeated_after_a_dropped_connection(post_with_dropped_connection, sync):
    post_with_dropped_connection()

    sync(**RECORDS)

    assert sync()["records"].items() >= RECORDS.items()


def test_killed_server_keeps_only_the_acknowledged_push(
    settings, user, database, execute_sql, sync, tmp_path
):
    acknowledged_bike = build_bike()
    with (
        run_server_process(settings, {"WORKERS": "1"}, tmp_path / "log") as server,
        httpx.Client(base_url=server.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        sync(client=client, bike=[acknowledged_bike])
        with ThreadPoolExecutor() as executor, lock_table(database, "sessions"):
            executor.submit(post_records, client, user)
            wait_until_blocked(execute_sql)
            server.kill()

    pulled = sync()

    assert (pulled["cursor"], pulled["records"]["bike"]) == (1, [acknowledged_bike])
