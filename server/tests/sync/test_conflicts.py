from datetime import UTC, datetime, timedelta

import pytest

from dev.sample_records import build_bike
from outlap_server.schemas import format_instant

EARLIER = "2025-06-14T18:00:00.000Z"
LATER = "2025-06-14T18:00:00.001Z"
FAR_FUTURE = "9999-12-31T23:59:59.999Z"


def get_instant_from_now(**offset):
    return format_instant(datetime.now(UTC) + timedelta(**offset))


@pytest.mark.parametrize("order", [list, reversed], ids=["loser first", "winner first"])
@pytest.mark.parametrize(
    ("loser_fields", "winner_fields"),
    [
        ({"updatedAt": EARLIER, "notes": "z"}, {"updatedAt": LATER, "notes": "a"}),
        ({"updatedAt": EARLIER}, {"updatedAt": LATER, "deleted": True}),
        ({"updatedAt": EARLIER, "deleted": True}, {"updatedAt": LATER}),
        ({"color": "yellow"}, {"color": "black", "deleted": True}),
        ({"notes": "a"}, {"notes": "b"}),
    ],
    ids=["later edit", "later deletion", "edit after deletion", "tie: deletion", "tie: content"],
)
def test_winner_is_independent_of_arrival_order(sync, order, loser_fields, winner_fields):
    bike = build_bike()
    for fields in order([loser_fields, winner_fields]):
        sync(bike=[bike | fields])

    assert sync()["records"]["bike"] == [bike | winner_fields]


def test_later_duplicate_within_one_push_wins(sync):
    winner = build_bike(updatedAt=LATER)
    sync(bike=[winner, winner | {"updatedAt": EARLIER, "notes": "old"}])

    assert sync()["records"]["bike"] == [winner]


def test_winning_push_is_not_echoed(sync):
    response = sync(bike=[build_bike()])

    assert (response["cursor"], response["records"]["bike"]) == (1, [])


def test_losing_push_is_answered_with_the_winner_whatever_the_cursor(sync):
    winner = build_bike(updatedAt=LATER)
    cursor = sync(bike=[winner])["cursor"]

    response = sync(cursor, bike=[winner | {"updatedAt": EARLIER}])

    assert (response["records"]["bike"], response["rejected"]) == ([winner], [])


def test_repeated_push_changes_nothing(sync):
    bike = build_bike()

    assert [sync(bike=[bike])["cursor"] for _ in range(2)] == [1, 1]


def test_clock_a_few_minutes_ahead_is_kept(sync):
    bike = build_bike(updatedAt=get_instant_from_now(minutes=4))
    sync(bike=[bike])

    assert sync()["records"]["bike"] == [bike]


def test_far_future_record_is_returned_with_the_server_time(sync):
    start = get_instant_from_now()

    [stored] = sync(bike=[build_bike(updatedAt=FAR_FUTURE)])["records"]["bike"]

    assert start <= stored["updatedAt"] <= get_instant_from_now()


def test_far_future_record_does_not_block_a_later_edit(sync):
    bike = build_bike(updatedAt=FAR_FUTURE)
    sync(bike=[bike])

    sync(bike=[bike | {"updatedAt": get_instant_from_now(seconds=1), "notes": "edited"}])

    assert sync()["records"]["bike"][0]["notes"] == "edited"


def test_far_future_edit_wins_over_a_version_slightly_ahead(sync):
    bike = build_bike(updatedAt=get_instant_from_now(minutes=4))
    sync(bike=[bike])

    sync(bike=[bike | {"updatedAt": FAR_FUTURE, "notes": "edited"}])

    assert sync()["records"]["bike"][0]["notes"] == "edited"
