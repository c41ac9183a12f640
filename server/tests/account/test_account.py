import pytest

from dev.sample_records import (
    build_bike,
    build_custom_track,
    build_lap_list,
    build_session,
    build_trace,
    build_track_day,
)
from outlap_server.auth.access_tokens import UnauthorizedError
from outlap_server.database import Base
from outlap_server.sync.store import open_record_store


def build_journal(**fields):
    return {
        "bike": [build_bike(**fields)],
        "customTrack": [build_custom_track(**fields)],
        "trackDay": [build_track_day(**fields)],
        "session": [build_session(**fields)],
        "lapList": [build_lap_list(**fields)],
    }


def export_records(client, user):
    records = client.get("/export", headers=user.auth_headers).json()["records"]
    return {kind: values for kind, values in records.items() if values}


def test_export_names_its_format(client, user):
    body = client.get("/export", headers=user.auth_headers).json()

    assert list(body) == ["format", "version", "exportedAt", "records"]
    assert (body["format"], body["version"]) == ("outlap-journal", 1)


def test_export_holds_every_live_record(client, user, sync):
    journal = build_journal()
    sync(**journal)

    assert export_records(client, user) == journal


def test_export_keeps_only_the_tombstones_that_history_names(client, user, sync):
    sync(**build_journal(deleted=True))

    assert list(export_records(client, user)) == ["bike", "customTrack"]


def test_export_excludes_another_users_records(client, sync, create_user):
    sync(**build_journal())

    assert export_records(client, create_user()) == {}


def test_limits_exports(create_client, user):
    client = create_client(exports_per_account_per_hour=1)

    responses = [client.get("/export", headers=user.auth_headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]


def test_deletion_leaves_only_hashed_rate_counters(client, user, sync, database):
    journal = build_journal()
    sync(**journal)
    trace_url = f"/traces/{journal['session'][0]['id']}"
    client.put(trace_url, json=build_trace(2), headers=user.auth_headers).raise_for_status()
    client.post("/auth/request", json={"email": user.email})

    response = client.delete("/account", headers=user.auth_headers)

    with database.begin() as db:
        tables = Base.metadata.sorted_tables
        filled_tables = [table.name for table in tables if db.execute(table.select()).first()]
    assert (response.status_code, filled_tables) == (204, ["rate_limit_counters"])


def test_deletion_invalidates_the_tokens_of_every_phone(client, user, create_user):
    other_phone = create_user(user.email)

    client.delete("/account", headers=user.auth_headers)

    refresh_body = {"refreshToken": other_phone.refresh_token}
    assert client.get("/export", headers=other_phone.auth_headers).status_code == 401
    assert client.post("/auth/refresh", json=refresh_body).status_code == 401


def test_deletion_keeps_another_users_records(client, user, sync, create_user):
    journal = build_journal()
    sync(**journal)

    client.delete("/account", headers=create_user().auth_headers)

    assert export_records(client, user) == journal


def test_address_signs_in_to_a_new_account_after_deletion(client, user, create_user):
    client.delete("/account", headers=user.auth_headers)

    assert create_user(user.email).id != user.id


def test_request_authenticated_before_the_deletion_cannot_write(client, user, database):
    client.delete("/account", headers=user.auth_headers)

    with pytest.raises(UnauthorizedError), open_record_store(database, user.id):
        pass
