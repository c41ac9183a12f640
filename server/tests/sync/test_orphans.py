import pytest

from dev.sample_records import build_bike, build_lap_list, build_session, build_track_day

MORNING = "2025-06-14T16:00:00.000Z"
NOON = "2025-06-14T19:00:00.000Z"
EVENING = "2025-06-15T01:00:00.000Z"


@pytest.fixture
def day():
    return build_track_day(updatedAt=MORNING)


@pytest.fixture
def session(day):
    return build_session(trackDayId=day["id"], updatedAt=MORNING)


@pytest.fixture
def lap_list(session):
    return build_lap_list(id=session["id"], updatedAt=MORNING)


def delete_at_noon(record):
    return record | {"deleted": True, "updatedAt": NOON}


def test_child_may_arrive_before_its_parent(sync, day, session, lap_list):
    sync(lapList=[lap_list])
    sync(session=[session])
    sync(trackDay=[day])

    records = sync()["records"]

    assert (records["session"], records["lapList"]) == ([session], [lap_list])


def test_deleting_a_day_deletes_its_descendants(sync, day, session, lap_list):
    cursor = sync(trackDay=[day], session=[session], lapList=[lap_list])["cursor"]

    records = sync(cursor, trackDay=[delete_at_noon(day)])["records"]

    assert records["session"] == [delete_at_noon(session)]
    assert records["lapList"] == [delete_at_noon(lap_list)]


def test_deleting_a_day_leaves_other_days_sessions(sync, day):
    other_session = build_session(updatedAt=MORNING)
    sync(trackDay=[delete_at_noon(day)], session=[other_session])

    assert sync()["records"]["session"] == [other_session]


def test_child_written_before_the_deletion_arrives_as_a_tombstone(sync, day, session):
    cursor = sync(trackDay=[delete_at_noon(day)])["cursor"]

    assert sync(cursor, session=[session])["records"]["session"] == [delete_at_noon(session)]


def test_tombstone_is_later_than_a_child_written_at_the_same_time(sync, day, session):
    response = sync(trackDay=[delete_at_noon(day)], session=[session | {"updatedAt": NOON}])

    assert response["records"]["session"][0]["updatedAt"] == "2025-06-14T19:00:00.001Z"


@pytest.mark.parametrize("order", [list, reversed], ids=["deletion first", "child first"])
def test_child_written_after_the_deletion_restores_its_parent(sync, day, session, order):
    later_session = session | {"updatedAt": EVENING}
    for records in order([{"trackDay": [delete_at_noon(day)]}, {"session": [later_session]}]):
        sync(**records)

    records = sync()["records"]

    assert records["trackDay"] == [day | {"updatedAt": EVENING}]
    assert records["session"] == [later_session]


def test_laps_added_after_the_deletion_restore_the_session_and_day(sync, day, session, lap_list):
    sync(trackDay=[delete_at_noon(day)], session=[delete_at_noon(session)])

    records = sync(lapList=[lap_list | {"updatedAt": EVENING}])["records"]

    assert (records["trackDay"][0]["deleted"], records["session"][0]["deleted"]) == (False, False)


def test_deleting_a_bike_keeps_its_days(sync):
    bike = build_bike(updatedAt=MORNING)
    day = build_track_day(bikeId=bike["id"], updatedAt=MORNING)
    sync(bike=[delete_at_noon(bike)], trackDay=[day])

    assert sync()["records"]["trackDay"] == [day]


def test_another_users_deletion_of_the_same_id_deletes_nothing(sync, create_user, day, session):
    sync(trackDay=[day], session=[session])

    sync(user=create_user(), trackDay=[delete_at_noon(day)])

    assert sync()["records"]["session"] == [session]


@pytest.mark.parametrize("order", [list, reversed], ids=["deletion first", "edit first"])
def test_edit_after_the_deletion_restores_the_laps(sync, session, lap_list, order):
    sync(session=[session], lapList=[lap_list])
    deletion = {"session": [delete_at_noon(session)], "lapList": [delete_at_noon(lap_list)]}

    for records in order([deletion, {"session": [session | {"updatedAt": EVENING}]}]):
        sync(**records)

    assert sync()["records"]["lapList"] == [lap_list | {"updatedAt": "2025-06-14T19:00:00.001Z"}]


def test_restored_day_gets_its_other_sessions_and_their_laps_back(sync, day, session, lap_list):
    sync(trackDay=[day], session=[session], lapList=[lap_list])
    sync(trackDay=[delete_at_noon(day)])

    sync(session=[build_session(trackDayId=day["id"], updatedAt=EVENING)])

    records = sync()["records"]
    assert [record["deleted"] for record in records["session"] + records["lapList"]] == [False] * 3


def test_session_deleted_before_its_restored_day_stays_deleted(sync, day, session):
    tombstone = session | {"deleted": True}
    sync(trackDay=[delete_at_noon(day)], session=[tombstone])

    sync(trackDay=[day | {"updatedAt": EVENING}])

    assert sync()["records"]["session"] == [tombstone]
