from collections import Counter

import pytest

from outlap_server.cleanup import delete_expired_rows
from tests.helpers import run_concurrently, wait_until


def post_sign_out(client):
    return client.post("/auth/sign-out", json={"refreshToken": ""})


@pytest.fixture
def create_limited_client(create_client):
    return lambda **options: create_client(auth_requests_per_client_per_minute=1, **options)


def test_refusal_says_when_to_retry(create_limited_client):
    client = create_limited_client()
    post_sign_out(client)

    response = post_sign_out(client)

    assert response.json()["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_next_window_starts_a_new_count(create_limited_client, execute_sql):
    client = create_limited_client()
    post_sign_out(client)
    execute_sql("UPDATE rate_limit_counters SET expires_at = now()")

    assert [post_sign_out(client).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_workers_count_one_client_together(
    create_limited_client, first_host, second_host, expected_status
):
    post_sign_out(create_limited_client(client_host=first_host))

    response = post_sign_out(create_limited_client(client_host=second_host))

    assert response.status_code == expected_status


def test_concurrent_requests_do_not_exceed_the_limit(create_limited_client):
    client = create_limited_client()

    responses = run_concurrently(lambda _: post_sign_out(client), 8)

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 7}


def test_account_limit_applies_to_that_account_alone(create_client, user, create_user):
    client = create_client(requests_per_account_per_minute=1)

    users = [user, user, create_user()]
    responses = [client.get("/export", headers=user.auth_headers) for user in users]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_cleanup_keeps_unexpired_rows(client, database, execute_sql):
    post_sign_out(client)

    delete_expired_rows(database)

    assert execute_sql("SELECT count(*) FROM rate_limit_counters") == [(1,)]


def test_cleanup_deletes_expired_rows_periodically(create_client, execute_sql, monkeypatch):
    monkeypatch.setattr("outlap_server.cleanup.CLEANUP_INTERVAL_SECONDS", 0.02)
    post_sign_out(create_client())

    execute_sql("UPDATE rate_limit_counters SET expires_at = now()")

    wait_until(lambda: execute_sql("SELECT count(*) FROM rate_limit_counters") == [(0,)])
