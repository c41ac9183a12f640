from contextlib import ExitStack, contextmanager
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from starlette.websockets import WebSocketDisconnect

from dev.sample_records import build_bike
from outlap_server.auth.access_tokens import decode_access_token, encode_access_token
from outlap_server.sync.kinds import BIKE
from outlap_server.sync.records import Bike
from outlap_server.sync.store import open_record_store
from tests.helpers import wait_until

LISTENERS = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"


@contextmanager
def open_events(client, user):
    """Yields an authenticated socket whose first message has been read."""
    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": user.access_token})
        socket.receive_json()
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_first_message_gives_the_current_cursor(client, user, sync):
    sync(bike=[build_bike(), build_bike()])

    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": user.access_token})

        assert socket.receive_json() == {"type": "changed", "cursor": 2}


def test_push_to_one_worker_reaches_a_socket_on_another(create_client, user, sync):
    with open_events(create_client(), user) as socket:
        sync(bike=[build_bike()])

        assert socket.receive_json() == {"type": "changed", "cursor": 1}


def test_another_users_push_sends_nothing(client, user, sync, create_user):
    with open_events(client, user) as socket:
        sync(user=create_user(), bike=[build_bike()])
        sync(bike=[build_bike(), build_bike()])

        assert socket.receive_json() == {"type": "changed", "cursor": 2}


def test_change_while_the_listener_is_disconnected_is_announced(
    client, user, database, execute_sql
):
    wait_until(lambda: execute_sql(f"SELECT pid {LISTENERS}"))
    with open_events(client, user) as socket:
        execute_sql(f"SELECT pg_terminate_backend(pid, 5000) {LISTENERS}")
        with open_record_store(database, user.id) as store:
            store.write_records(BIKE, [Bike.model_validate(build_bike())])

        assert socket.receive_json() == {"type": "changed", "cursor": 1}


def test_sync_and_events_survive_the_loss_of_every_connection(client, user, sync, execute_sql):
    with open_events(client, user) as socket:
        execute_sql(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
        sync(bike=[build_bike()])

        assert socket.receive_json() == {"type": "changed", "cursor": 1}


@pytest.mark.parametrize(
    "message",
    [{"text": '{"accessToken": "wrong"}'}, {"text": "{}"}, {"text": "text"}, {"bytes": b"\xff"}],
)
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send({"type": "websocket.receive", **message})

        assert receive_close_code(socket) == 4401


def test_token_in_the_url_does_not_authenticate(client, user, monkeypatch):
    monkeypatch.setattr("outlap_server.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect(f"/events?accessToken={user.access_token}") as socket:
        assert receive_close_code(socket) == 4401


def test_token_expiry_closes_the_socket(client, user, settings):
    claims = decode_access_token(settings, user.access_token)
    expiring_claims = replace(claims, expires_at=datetime.now(UTC) + timedelta(seconds=2))

    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": encode_access_token(settings, expiring_claims)})
        while (message := socket.receive())["type"] != "websocket.close":
            pass

    assert message["code"] == 4401


def test_sign_out_closes_the_socket(client, user):
    with open_events(client, user) as socket:
        client.post("/auth/sign-out", json={"refreshToken": user.refresh_token})

        assert receive_close_code(socket) == 4401


def test_account_deletion_closes_the_socket(client, user):
    with open_events(client, user) as socket:
        client.delete("/account", headers=user.auth_headers)

        assert receive_close_code(socket) == 4401


def test_limits_sockets_per_account(client, user):
    with ExitStack() as stack:
        for _ in range(20):
            stack.enter_context(open_events(client, user))
        socket = stack.enter_context(client.websocket_connect("/events"))
        socket.send_json({"accessToken": user.access_token})

        assert receive_close_code(socket) == 1013


def test_disconnect_ends_the_subscription(client, user):
    listener = client.app.state.event_listener
    with open_events(client, user) as socket:
        assert listener.count_subscriptions(user.id) == 1

        socket.close()

        wait_until(lambda: listener.events_by_user == {})
