import asyncio
import json

import pytest

from dev.sample_records import build_session, build_trace, build_track_day
from tests.helpers import get_error

DELETION = {"deleted": True, "updatedAt": "2025-07-01T00:00:00.000Z"}


@pytest.fixture
def session(sync):
    session = build_session()
    sync(session=[session])
    return session


def put_trace(client, user, session, trace):
    return client.put(
        f"/traces/{session['id']}", content=json.dumps(trace), headers=user.auth_headers
    )


def get_trace(client, user, session):
    return client.get(f"/traces/{session['id']}", headers=user.auth_headers)


@pytest.mark.parametrize("point_count", [2, 200_000])
def test_get_returns_the_uploaded_trace(client, user, session, point_count):
    trace = build_trace(point_count)

    assert put_trace(client, user, session, trace).status_code == 204
    assert get_trace(client, user, session).content == json.dumps(trace).encode()


def test_second_upload_replaces_the_first(client, user, session):
    put_trace(client, user, session, build_trace(2))
    put_trace(client, user, session, build_trace(3))

    assert get_trace(client, user, session).json()["t"] == [0, 40, 80]


def test_get_without_a_trace(client, user, session):
    assert get_error(get_trace(client, user, session)) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"version": 2},
        {"lat": [38.0]},
        {"lat": [91, 0]},
        {"gLat": [None, 0]},
        {"speedKmh": [float("nan"), 0]},
        {"t": ["0", "40"]},
    ],
    ids=str,
)
def test_invalid_trace(client, user, session, fields):
    response = put_trace(client, user, session, build_trace(2) | fields)

    assert get_error(response) == (422, "invalid_request")


def test_trace_past_the_point_limit(client, user, session):
    response = put_trace(client, user, session, build_trace(2) | {"t": [0] * 200_001})

    assert response.json()["message"].startswith("t: List should have at most 200000 items")


def test_body_that_is_not_json(client, user, session):
    response = client.put(f"/traces/{session['id']}", content=b"\xff{", headers=user.auth_headers)

    assert get_error(response) == (422, "invalid_request")


def test_interrupted_upload_is_not_a_server_error(client, user, session):
    scope = {
        "type": "http",
        "method": "PUT",
        "path": f"/traces/{session['id']}",
        "query_string": b"",
        "headers": [(b"authorization", f"Bearer {user.access_token}".encode())],
    }
    received, sent = asyncio.Queue(), asyncio.Queue()
    received.put_nowait({"type": "http.request", "body": b"{", "more_body": True})
    received.put_nowait({"type": "http.disconnect"})

    asyncio.run(client.app(scope, received.get, sent.put))

    assert sent.get_nowait()["status"] == 400


def test_upload_before_the_session_has_synced(client, user):
    assert get_error(put_trace(client, user, build_session(), build_trace(2))) == (404, "not_found")


def test_upload_to_a_deleted_session(client, user, session, sync):
    sync(session=[session | DELETION])

    assert get_error(put_trace(client, user, session, build_trace(2))) == (404, "not_found")


def test_another_user_can_neither_read_nor_replace_a_trace(client, user, session, create_user):
    other_user = create_user()
    put_trace(client, user, session, build_trace(2))

    assert get_trace(client, other_user, session).status_code == 404
    assert put_trace(client, other_user, session, build_trace(3)).status_code == 404
    assert get_trace(client, user, session).json()["t"] == [0, 40]


def test_another_users_deletion_of_the_same_id_keeps_the_trace(
    client, user, session, sync, create_user
):
    put_trace(client, user, session, build_trace(2))

    sync(user=create_user(), session=[session | DELETION])

    assert get_trace(client, user, session).status_code == 200


def test_editing_the_session_keeps_its_trace(client, user, session, sync):
    put_trace(client, user, session, build_trace(2))

    sync(session=[session | DELETION | {"deleted": False}])

    assert get_trace(client, user, session).status_code == 200


def test_deleting_the_session_deletes_its_trace(client, user, session, sync):
    put_trace(client, user, session, build_trace(2))

    sync(session=[session | DELETION])

    assert get_trace(client, user, session).status_code == 404


def test_deleting_the_day_deletes_its_traces(client, user, session, sync):
    put_trace(client, user, session, build_trace(2))

    sync(trackDay=[build_track_day(id=session["trackDayId"], **DELETION)])

    assert get_trace(client, user, session).status_code == 404


def test_quota_counts_each_sessions_trace_once(create_client, user, session, sync):
    trace, other_session = build_trace(2), build_session()
    sync(session=[other_session])
    client = create_client(max_trace_bytes_per_account=len(json.dumps(trace)))
    put_trace(client, user, session, trace)

    assert put_trace(client, user, session, trace).status_code == 204
    assert get_error(put_trace(client, user, other_session, trace)) == (403, "quota_exceeded")
