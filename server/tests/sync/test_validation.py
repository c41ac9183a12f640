import json

import pytest

from dev.sample_records import build_bike, build_lap_list, build_session, build_track_day
from tests.helpers import get_error


@pytest.fixture
def post_json(client, user):
    """Unlike httpx, `json.dumps` writes NaN and escapes lone surrogates."""

    def post(body):
        headers = user.auth_headers | {"Content-Type": "application/json"}
        return client.post("/sync", content=json.dumps(body), headers=headers)

    return post


@pytest.fixture
def push(post_json):
    return lambda **records: post_json({"cursor": 0, "records": records}).json()


def test_invalid_record_is_named_and_blocks_no_other(push, sync):
    invalid_bike, valid_bike = build_bike(year=1899), build_bike()

    response = push(bike=[invalid_bike, valid_bike])

    assert response["rejected"] == [
        {
            "kind": "bike",
            "id": invalid_bike["id"],
            "code": "invalid_record",
            "message": "year: Input should be greater than or equal to 1900",
        }
    ]
    assert sync()["records"]["bike"] == [valid_bike]


@pytest.mark.parametrize(
    "fields",
    [
        {"ambientC": float("nan")},
        {"ambientC": float("inf")},
        {"ambientC": 10**400},
        {"ambientC": 50.1},
        {"ambientC": "20"},
        {"isWet": 1},
        {"date": "2025-02-30"},
        {"date": 20250614},
        {"notes": "a" * 4001},
        {"notes": None},
        {"trackId": ""},
        {"id": "0b9f6f0e-7c1d-0e55-9a3b-2f6d1c8e4a70"},
        {"id": "\ud800"},
        {"updatedAt": "2025-06-14T18:00:00Z"},
        {"updatedAt": "0001-01-01T00:00:00.000+02:00"},
        {"updatedAt": "\ud800"},
        {"updatedAt": 1749924000000},
    ],
    ids=lambda fields: ascii(fields)[:45],
)
def test_rejects_what_the_phone_could_not_parse(push, fields):
    [rejected] = push(trackDay=[build_track_day(**fields)])["rejected"]

    assert rejected["message"].startswith(f"{next(iter(fields))}: ")


@pytest.mark.parametrize("value", [None, 5, "text", [], {"id": 5}])
def test_rejects_a_value_without_an_id(push, value):
    [rejected] = push(bike=[value])["rejected"]

    assert (rejected["id"], rejected["code"]) == (None, "invalid_record")


@pytest.mark.parametrize(
    "fields",
    [
        {"notes": "🏍" * 4000},
        {"coldPsiFront": 10, "hotPsiRear": 60},
        {"coldPsiFront": 30.457924923343942},
        {"startTime": "0001-01-01T00:00:00.000Z"},
        {"startTime": "9999-12-31T23:59:59.999Z"},
    ],
    ids=lambda fields: ascii(fields)[:45],
)
def test_keeps_values_at_the_phones_limits(sync, fields):
    session = build_session(**fields)
    sync(session=[session])

    assert sync()["records"]["session"] == [session]


def test_keeps_a_number_that_jsonb_expands(sync):
    lap_list = build_lap_list()
    lap_list["laps"][0]["traceStartMs"] = 1e300
    sync(lapList=[lap_list])

    assert sync()["records"]["lapList"] == [lap_list]


@pytest.mark.parametrize("character", ["\0", "\ud83c"], ids=["NUL", "lone surrogate"])
def test_unstorable_character_is_replaced_and_returned(push, character):
    bike = build_bike(notes=f"a{character}b")
    bike["vendorTargets"][0]["tireName"] = character

    [stored] = push(bike=[bike])["records"]["bike"]

    assert (stored["notes"], stored["vendorTargets"][0]["tireName"]) == ("a\ufffdb", "\ufffd")


def test_rejected_edit_does_not_block_a_later_edit(push, sync):
    day = build_track_day()
    push(trackDay=[day | {"ambientC": float("nan"), "updatedAt": "2025-07-01T00:00:00.000Z"}])
    push(trackDay=[day])

    assert sync()["records"]["trackDay"] == [day]


@pytest.mark.parametrize(
    "body",
    [
        {"cursor": -1, "records": {}},
        {"cursor": 2**63, "records": {}},
        {"cursor": float("nan"), "records": {}},
        {"cursor": 0, "records": {"helmet": []}},
        {"cursor": 0, "records": {"\ud800": []}},
        {"cursor": 0, "records": {"bike": {}}},
        {"cursor": 0, "records": {"bike": [{}] * 300, "session": [{}] * 201}},
    ],
    ids=lambda body: ascii(body)[:45],
)
def test_invalid_envelope(post_json, body):
    assert get_error(post_json(body)) == (422, "invalid_request")


def test_quota_rejects_new_records_and_accepts_edits(create_client, sync):
    client = create_client(max_records_per_account=1)
    bike, extra_bike = build_bike(), build_bike()
    edited_bike = bike | {"updatedAt": "2025-07-01T00:00:00.000Z"}
    sync(client=client, bike=[bike])

    [rejected] = sync(client=client, bike=[extra_bike, edited_bike])["rejected"]

    assert (rejected["id"], rejected["code"]) == (extra_bike["id"], "quota_exceeded")
    assert sync()["records"]["bike"] == [edited_bike]


def test_session_with_malformed_trace_outline_is_rejected(push):
    response = push(session=[build_session(traceOutline="M0 0Q5")])

    assert [record["code"] for record in response["rejected"]] == ["invalid_record"]
