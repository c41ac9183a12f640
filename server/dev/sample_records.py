"""Builders of valid records in the phone's JSON format, for the tests and the benchmark."""

from typing import Any
from uuid import uuid4

JsonObject = dict[str, Any]

DEFAULT_INSTANT = "2025-06-14T18:00:00.000Z"


def build_record(fields: JsonObject) -> JsonObject:
    return {"id": str(uuid4()), "updatedAt": DEFAULT_INSTANT, "deleted": False, **fields}


def build_bike(**overrides: object) -> JsonObject:
    vendor_target = {"axle": "rear", "tireId": None, "tireName": "SC1", "hotPsi": 24.5}
    fields = {
        "createdAt": DEFAULT_INSTANT,
        "nickname": "Track bike",
        "year": 2021,
        "make": "Yamaha",
        "model": "YZF-R6",
        "color": "blue",
        "catalogId": None,
        "displacementCc": 599,
        "stockDisplacementCc": 599,
        "cylinders": 4,
        "strokes": 4,
        "cooling": "liquid",
        "mods": ["exhaust", "ecu_flash"],
        "frontTireSize": "120/70-17",
        "rearTireSize": "180/60-17",
        "fittedTireFrontId": None,
        "fittedTireFrontName": "SC1",
        "fittedTireRearId": None,
        "fittedTireRearName": "SC1",
        "vendorTargets": [{**vendor_target, "coldPsi": None}],
        "notes": "",
    }
    return build_record(fields | overrides)


def build_custom_track(**overrides: object) -> JsonObject:
    fields = {
        "name": "Kart circuit",
        "configuration": "Long",
        "lengthKm": 1.3,
        "turns": 11,
        "direction": "cw",
        "runsBothDirections": True,
        "lat": 38.16,
        "lon": -122.46,
        "timeZone": "America/Los_Angeles",
    }
    return build_record(fields | overrides)


def build_track_day(**overrides: object) -> JsonObject:
    fields = {
        "date": "2025-06-14",
        "trackId": "sonoma",
        "bikeId": str(uuid4()),
        "direction": "cw",
        "ambientC": 23.88888888888889,
        "trackC": 39,
        "isTrackCEstimated": True,
        "isWet": False,
        "weatherSummary": "Clear",
        "notes": "",
    }
    return build_record(fields | overrides)


def build_session(**overrides: object) -> JsonObject:
    fields = {
        "trackDayId": str(uuid4()),
        "number": 1,
        "startTime": DEFAULT_INSTANT,
        "tireFrontId": None,
        "tireFrontName": "SC1",
        "tireRearId": None,
        "tireRearName": "SC1",
        "coldPsiFront": 30.5,
        "coldPsiRear": 22,
        "hotPsiFront": 34,
        "hotPsiRear": None,
        "hasWarmers": True,
        "pace": "advanced",
        "trackC": None,
        "suspension": {
            "fPreload": {"value": 4.25, "unit": "turns"},
            "fComp": {"value": 12, "unit": "clicks"},
            "fReb": {"value": 10, "unit": "clicks"},
            "rPreload": None,
            "rComp": {"value": 8, "unit": "clicks"},
            "rReb": {"value": 14, "unit": "clicks"},
        },
        "changes": "Two clicks more rear rebound.",
        "notes": "Better drive out of the last corner.",
        "source": "manual",
        "deviceSerial": None,
        "recordingStartTime": None,
        "traceOutline": None,
    }
    return build_record(fields | overrides)


def build_lap_list(**overrides: object) -> JsonObject:
    laps = [
        {"id": str(uuid4()), "timeMs": 110_100 + 250 * index, "valid": True, "traceStartMs": None}
        for index in range(8)
    ]
    return build_record({"laps": laps} | overrides)


def build_trace(point_count: int) -> JsonObject:
    indexes = range(point_count)
    return {
        "version": 1,
        "t": [index * 40 for index in indexes],
        "lat": [round(38.16 + index % 2753 * 1.3e-6, 7) for index in indexes],
        "lon": [round(-122.46 + index % 2749 * 1.7e-6, 7) for index in indexes],
        "speedKmh": [round(60 + index % 997 * 0.17, 2) for index in indexes],
        "leanDeg": [round(index % 499 * 0.2 - 50, 1) for index in indexes],
        "gLong": [round(index % 211 * 0.009 - 1, 3) for index in indexes],
        "gLat": [round(index % 223 * 0.011 - 1.2, 3) for index in indexes],
    }


def build_wear_photo(**overrides: object) -> JsonObject:
    fields = {
        "sessionId": str(uuid4()),
        "tire": "rear",
        "zone": "centre",
        "takenAt": DEFAULT_INSTANT,
    }
    return build_record(fields | overrides)


def build_wear_context(**overrides: object) -> JsonObject:
    fields = {
        "pressureCheck": {"result": "keep", "hotPsi": 25, "targetPsi": {"min": 24, "max": 26}},
        "verdict": "recommended",
        "hasWarmers": True,
        "warmersRequired": True,
        "pressureUnit": "psi",
    }
    return fields | overrides


def build_analysis_request(**overrides: object) -> JsonObject:
    zones = ("left", "centre", "right")
    fields = {
        "sessionId": str(uuid4()),
        "tire": "rear",
        "photoIds": {zone: str(uuid4()) for zone in zones},
        "context": build_wear_context(),
        "corrections": dict.fromkeys(zones),
    }
    return fields | overrides
