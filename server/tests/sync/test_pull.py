from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.sample_records import build_bike, build_track_day
from outlap_server.sync.kinds import BIKE
from outlap_server.sync.records import Bike
from outlap_server.sync.store import open_record_store
from tests.helpers import get_error, wait_until


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("outlap_server.sync.pull.PULL_PAGE_SIZE", 3)


def get_ids(response):
    return [record["id"] for records in response["records"].values() for record in records]


def test_pull_returns_only_changes_after_the_cursor(sync):
    cursor = sync(bike=[build_bike()])["cursor"]
    new_bike = build_bike()
    sync(cursor, bike=[new_bike])

    assert sync(cursor)["records"]["bike"] == [new_bike]


def test_page_holds_500_records_across_kinds(sync):
    sync(trackDay=[build_track_day() for _ in range(499)])
    sync(499, bike=[build_bike(), build_bike()])

    first_page = sync()
    second_page = sync(first_page["cursor"])

    assert (len(get_ids(first_page)), first_page["hasMore"]) == (500, True)
    assert (len(get_ids(second_page)), second_page["hasMore"]) == (1, False)


@pytest.mark.usefixtures("small_pages")
def test_exactly_full_page_is_the_last(sync):
    sync(bike=[build_bike() for _ in range(3)])

    assert sync()["hasMore"] is False


@pytest.mark.usefixtures("small_pages")
def test_push_during_a_paged_pull_skips_nothing(sync):
    bikes = [build_bike() for _ in range(4)]
    sync(bike=bikes)

    first_page = sync(trackDay=[build_track_day()])
    second_page = sync(first_page["cursor"])

    assert first_page["records"]["bike"] + second_page["records"]["bike"] == bikes


def test_cursor_past_the_accounts_revision_stores_nothing(client, user, sync):
    body = {"cursor": 7, "records": {"bike": [build_bike()]}}

    response = client.post("/sync", json=body, headers=user.auth_headers)

    assert get_error(response) == (409, "cursor_ahead")
    assert get_ids(sync()) == []


def test_pull_excludes_another_users_records(sync, create_user):
    other_user = create_user()
    sync(bike=[build_bike()])
    own_bike = build_bike()
    sync(user=other_user, bike=[own_bike])

    assert get_ids(sync(user=other_user)) == [own_bike["id"]]


@pytest.mark.parametrize("updated_at", ["2020-01-01T00:00:00.000Z", "2025-07-01T00:00:00.000Z"])
def test_push_with_another_users_id_neither_reads_nor_changes_it(sync, create_user, updated_at):
    bike = build_bike(notes="private")
    sync(bike=[bike])

    tombstone = build_bike(id=bike["id"], updatedAt=updated_at, deleted=True)
    response = sync(user=create_user(), bike=[tombstone])

    assert get_ids(response) == []
    assert sync()["records"]["bike"] == [bike]


def test_push_waits_for_an_uncommitted_push(sync, database, user, execute_sql):
    first_bike = build_bike()
    blocked_query = (
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with ThreadPoolExecutor(1) as executor, open_record_store(database, user.id) as store:
        store.write_records(BIKE, [Bike.model_validate(first_bike)])
        second_push = executor.submit(sync, bike=[build_bike()])
        wait_until(lambda: execute_sql(blocked_query))

    assert second_push.result()["records"]["bike"] == [first_bike]
    assert second_push.result()["cursor"] == 2


@pytest.mark.usefixtures("small_pages")
def test_concurrent_pushes_never_make_a_pull_skip_a_record(sync, create_client):
    workers = [create_client(), create_client()]
    bikes = [build_bike() for _ in range(40)]
    pulled_ids, cursor = [], 0

    with ThreadPoolExecutor(6) as executor:
        pushes = [
            executor.submit(sync, client=workers[index % 2], bike=[bike])
            for index, bike in enumerate(bikes)
        ]
        is_complete = False
        while not is_complete:
            were_pushes_done = all(push.done() for push in pushes)
            page = sync(cursor)
            pulled_ids += get_ids(page)
            cursor = page["cursor"]
            is_complete = were_pushes_done and not page["hasMore"]

    assert sorted(pulled_ids) == sorted(bike["id"] for bike in bikes)
