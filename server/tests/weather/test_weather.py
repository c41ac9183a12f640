from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from pydantic import SecretStr

from dev.open_meteo_mock import build_source_response, run_open_meteo_mock
from dev.ports import find_free_port
from outlap_server.weather.open_meteo import OpenMeteoSource
from outlap_server.weather.service import get_cache_expiry
from tests.helpers import get_error

SONOMA_URL = "/weather?lat=38.16123&lon=-122.45789"
PACIFIC = "America/Los_Angeles"
# The mock's hours start at midnight yesterday.
TODAY_INDEX = 24


def build_response(now="2026-06-13T18:15Z", time_zone=PACIFIC):
    return build_source_response(datetime.fromisoformat(now), time_zone)


@pytest.fixture
def source():
    with run_open_meteo_mock(build_response()) as mock:
        yield mock


@pytest.fixture
def client(create_client, source):
    return create_client(weather_source=OpenMeteoSource(source.url))


def assert_unavailable(response, reason):
    assert response.status_code == 503
    assert response.json() == {
        "code": "weather_unavailable",
        "message": f"The weather source is unavailable: {reason}.",
    }


def test_returns_current_conditions_without_an_account(client):
    body = client.get(SONOMA_URL).json()

    assert (body["ambientC"], body["clear"], body["rain"]) == (24.3, True, False)
    assert body["timeZone"] == "America/Los_Angeles"
    assert body["attribution"]["text"] == "Weather data by Open-Meteo.com"


@pytest.mark.parametrize(
    ("current", "expected_clear", "expected_rain"),
    [
        ({"weather_code": 1}, True, False),
        ({"weather_code": 2}, False, False),
        ({"is_day": 0}, False, False),
        ({"weather_code": 45}, False, False),
        ({"weather_code": 51}, False, True),
        ({"precipitation": 0.1}, False, True),
    ],
)
def test_maps_current_conditions(client, source, current, expected_clear, expected_rain):
    source.response["current"].update(current)

    body = client.get(SONOMA_URL).json()

    assert (body["clear"], body["rain"]) == (expected_clear, expected_rain)


@pytest.mark.parametrize(
    ("now", "time_zone", "first_time", "last_time", "hour_count"),
    [
        ("2026-06-13T18:15Z", PACIFIC, "2026-06-13T07:00", "2026-06-20T06:00", 168),
        ("2026-06-14T06:45Z", PACIFIC, "2026-06-13T07:00", "2026-06-20T06:00", 168),
        ("2026-10-30T18:00Z", PACIFIC, "2026-10-30T07:00", "2026-11-06T07:00", 169),
        ("2026-11-01T18:00Z", PACIFIC, "2026-11-01T07:00", "2026-11-08T07:00", 169),
        ("2026-03-08T18:00Z", PACIFIC, "2026-03-08T08:00", "2026-03-15T06:00", 167),
        ("2026-06-13T06:00Z", "Asia/Kolkata", "2026-06-12T18:30", "2026-06-19T17:30", 168),
    ],
    ids=["midday", "late evening", "before DST ends", "DST ends", "DST starts", "half-hour zone"],
)
def test_hours_span_seven_local_days(
    client, source, now, time_zone, first_time, last_time, hour_count
):
    source.response = build_response(now, time_zone)

    times = [hour["time"] for hour in client.get(SONOMA_URL).json()["hourly"]]

    assert (times[0], times[-1]) == (f"{first_time}:00.000Z", f"{last_time}:00.000Z")
    assert len(times) == hour_count


def test_precipitation_belongs_to_the_preceding_hour(client, source):
    source.response["hourly"]["precipitation"][TODAY_INDEX + 10] = 1.2

    hourly = client.get(SONOMA_URL).json()["hourly"]

    assert [hour for hour in hourly if hour["rain"]] == [
        {"time": "2026-06-13T16:00:00.000Z", "ambientC": 24.3, "clear": False, "rain": True}
    ]


def test_source_receives_rounded_coordinates(client, source):
    client.get(SONOMA_URL)

    assert source.queries == [
        {
            "latitude": "38.16",
            "longitude": "-122.46",
            "current": "temperature_2m,weather_code,is_day,precipitation",
            "hourly": "temperature_2m,weather_code,is_day,precipitation",
            "timezone": "auto",
            "timeformat": "unixtime",
            "past_days": "1",
            "forecast_days": "8",
        }
    ]


def test_source_receives_the_api_key(create_client, source):
    create_client(weather_source=OpenMeteoSource(source.url, SecretStr("key"))).get(SONOMA_URL)

    assert source.queries[0]["apikey"] == "key"


def test_workers_share_a_cache_of_rounded_coordinates(client, create_client, source):
    first_body = client.get(SONOMA_URL).json()

    second_body = create_client().get("/weather?lat=38.159&lon=-122.461").json()

    assert second_body == first_body
    assert len(source.queries) == 1


def test_expired_forecast_is_fetched_again(client, source, execute_sql):
    client.get(SONOMA_URL)
    execute_sql("UPDATE cached_forecasts SET expires_at = now()")
    source.response["current"]["temperature_2m"] = 30

    assert client.get(SONOMA_URL).json()["ambientC"] == 30


def test_cache_expires_at_local_midnight():
    expiry = get_cache_expiry(datetime.fromisoformat("2026-06-14T06:55Z"), ZoneInfo(PACIFIC))

    assert expiry.isoformat() == "2026-06-14T07:00:00+00:00"


def test_source_timeout(create_client, source):
    source.is_silent = True
    client = create_client(weather_source=OpenMeteoSource(source.url, timeout_seconds=0.05))

    assert_unavailable(client.get(SONOMA_URL), "it did not answer in time")


def test_refused_connection(create_client):
    client = create_client(weather_source=OpenMeteoSource(f"http://127.0.0.1:{find_free_port()}"))

    assert_unavailable(client.get(SONOMA_URL), "the connection failed")


@pytest.mark.parametrize("status", [400, 429, 503])
def test_source_error_status(client, source, status):
    source.status = status

    assert_unavailable(client.get(SONOMA_URL), f"it answered with status {status}")


def test_truncated_body(client, source):
    source.truncated_length = 900

    assert_unavailable(client.get(SONOMA_URL), "its response is incomplete or malformed")


@pytest.mark.parametrize(
    "corrupt",
    [
        lambda body: body["current"].update(temperature_2m=None),
        lambda body: body["hourly"]["temperature_2m"].__setitem__(TODAY_INDEX + 9, None),
        lambda body: body["hourly"]["is_day"].pop(),
        lambda body: body.update(hourly={key: row[:48] for key, row in body["hourly"].items()}),
        lambda body: body.update(timezone="Nowhere/Unknown"),
    ],
    ids=["null current value", "null hour", "short column", "one day only", "unknown time zone"],
)
def test_incomplete_response(client, source, corrupt):
    corrupt(source.response)

    assert_unavailable(client.get(SONOMA_URL), "its response is incomplete or malformed")


def test_null_value_outside_the_seven_days_is_ignored(client, source):
    source.response["hourly"]["temperature_2m"][-1] = None

    assert client.get(SONOMA_URL).status_code == 200


def test_failure_is_not_cached(client, source):
    source.status = 503
    client.get(SONOMA_URL)
    source.status = 200

    assert client.get(SONOMA_URL).status_code == 200


def test_server_without_a_source(client):
    client.app.state.weather_source = None

    assert get_error(client.get(SONOMA_URL)) == (503, "weather_unavailable")


@pytest.mark.parametrize("query", ["lat=91&lon=0", "lat=0&lon=-181", "lat=nan&lon=0", "lat=38"])
def test_invalid_coordinates(client, query):
    assert get_error(client.get(f"/weather?{query}")) == (422, "invalid_request")


def test_limits_requests_per_client(create_client):
    client = create_client(weather_requests_per_client_per_hour=2)

    assert [client.get(SONOMA_URL).status_code for _ in range(3)] == [200, 200, 429]


def test_limit_on_source_requests_leaves_the_cache_readable(create_client):
    client = create_client(weather_source_requests_per_hour=1)

    urls = [SONOMA_URL, "/weather?lat=36.58&lon=-121.75", SONOMA_URL]

    assert [client.get(url).status_code for url in urls] == [200, 429, 200]
