import pytest
from pydantic.alias_generators import to_snake

from dev.sample_records import (
    build_bike,
    build_custom_track,
    build_lap_list,
    build_session,
    build_track_day,
)
from outlap_server.sync.kinds import RECORD_KINDS
from outlap_server.sync.schemas import PushedRecords, Records


@pytest.mark.parametrize(
    ("kind", "build_record"),
    [
        ("bike", build_bike),
        ("customTrack", build_custom_track),
        ("trackDay", build_track_day),
        ("session", build_session),
        ("lapList", build_lap_list),
    ],
)
def test_pull_returns_a_record_exactly_as_pushed(sync, kind, build_record):
    record = build_record()
    sync(**{kind: [record]})

    assert sync()["records"][kind] == [record]


def test_pull_keeps_an_upper_case_id(sync):
    sync(bike=[build_bike(id="0B9F6F0E-7C1D-4E55-9A3B-2F6D1C8E4A70")])

    assert sync()["records"]["bike"][0]["id"] == "0B9F6F0E-7C1D-4E55-9A3B-2F6D1C8E4A70"


def test_pull_keeps_sql_and_emoji_as_text(sync):
    sync(bike=[build_bike(notes="'); DROP TABLE bikes; -- 100% \\ 🏍️")])

    assert sync()["records"]["bike"][0]["notes"] == "'); DROP TABLE bikes; -- 100% \\ 🏍️"


def test_each_kind_has_a_column_for_each_field():
    for kind in RECORD_KINDS:
        column_names = set(kind.model.__table__.columns.keys())
        assert column_names >= set(kind.schema.model_fields) | {"user_id", "revision"}


def test_message_schemas_list_the_same_kinds_as_the_table():
    assert set(Records.model_fields) == {to_snake(kind.name) for kind in RECORD_KINDS}
    assert set(PushedRecords.model_fields) == {
        to_snake(kind.name) for kind in RECORD_KINDS if kind.is_pushed
    }
