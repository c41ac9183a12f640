from dev.sample_records import (
    build_analysis_request,
    build_session,
    build_wear_context,
)
from dev.tire_textures import create_tire_photo
from tests.analysis.helpers import get_values
from tests.helpers import get_error
from tests.photos.helpers import encode_image

LATER_INSTANT = "2025-06-15T12:00:00.000Z"
CENTRE_BLISTERING = {"left": None, "centre": "blistering", "right": None}


def test_new_photos_answer_pending(prepare_request, post_analysis):
    body = post_analysis(prepare_request()).json()

    assert (body["status"], body["findings"], body["suggestions"]) == ("pending", [], [])


def test_result_arrives_by_sync(prepare_request, post_analysis, pull_analyses):
    textures = ("even_wear", "graining", "even_wear")
    post_analysis(prepare_request([encode_image(create_tire_photo(name)) for name in textures]))

    [analysis] = pull_analyses()

    assert [(finding["zone"], finding["condition"]) for finding in analysis["findings"]] == [
        ("left", "even_wear"),
        ("centre", "graining"),
        ("right", "even_wear"),
    ]
    assert get_values(analysis["suggestions"], "title") == ["Ask about the compound"]


def test_result_is_later_than_the_pending_record(prepare_request, post_analysis, pull_analyses):
    pending = post_analysis(prepare_request()).json()

    assert pull_analyses()[0]["updatedAt"] > pending["updatedAt"]


def test_result_is_announced_on_the_websocket(client, user, prepare_request, post_analysis):
    request = prepare_request()
    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": user.access_token})
        socket.receive_json()
        post_analysis(request)
        # The pending record is revision 4, and its event may be merged with the result's.
        event = socket.receive_json()
        if event["cursor"] == 4:
            event = socket.receive_json()

    assert event == {"type": "changed", "cursor": 5}


def test_rejected_photo_names_its_problem(prepare_request, post_analysis, pull_analyses):
    post_analysis(prepare_request())

    assert get_values(pull_analyses()[0]["findings"], "problem") == ["too_small"] * 3


def test_repeated_request_changes_nothing(prepare_request, post_analysis, pull_analyses):
    request = prepare_request()
    post_analysis(request)
    analyses = pull_analyses()

    response = post_analysis(request)

    assert [response.json()] == pull_analyses() == analyses


def test_retake_replaces_the_analysis(prepare_request, post_analysis, pull_analyses):
    request = prepare_request()
    post_analysis(request)
    retake = prepare_request(sessionId=request["sessionId"])

    post_analysis(retake)

    assert get_values(pull_analyses(), "photoIds") == [retake["photoIds"]]


def test_each_tire_has_its_own_analysis(prepare_request, post_analysis, pull_analyses):
    request = prepare_request()
    post_analysis(request)
    post_analysis(prepare_request(sessionId=request["sessionId"], tire="front"))

    assert get_values(pull_analyses(), "tire") == ["rear", "front"]


def test_correction_replaces_the_finding_and_suggestions_at_once(prepare_request, post_analysis):
    request = prepare_request()
    post_analysis(request)

    body = post_analysis(request | {"corrections": CENTRE_BLISTERING}).json()

    assert get_values(body["findings"], "condition") == [None, "blistering", None]
    assert get_values(body["findings"], "isCorrected") == [False, True, False]
    assert get_values(body["suggestions"], "title") == ["Stop and see the tire vendor"]


def test_removing_a_correction_restores_the_finding(prepare_request, post_analysis):
    request = prepare_request()
    post_analysis(request | {"corrections": CENTRE_BLISTERING})

    body = post_analysis(request).json()

    assert get_values(body["findings"], "condition") == [None, None, None]


def test_photos_of_another_user_are_not_found(prepare_request, post_analysis, create_user):
    assert get_error(post_analysis(prepare_request(), user=create_user())) == (404, "not_found")


def test_deleted_session_is_not_found(prepare_request, post_analysis, sync):
    request = prepare_request()
    sync(session=[build_session(id=request["sessionId"], deleted=True)])

    assert get_error(post_analysis(request)) == (404, "not_found")


def test_request_needs_three_different_photos(post_analysis):
    request = build_analysis_request()
    request["photoIds"]["left"] = request["photoIds"]["right"]

    assert get_error(post_analysis(request)) == (422, "invalid_request")


def test_pressure_direction_needs_a_hot_reading(post_analysis):
    context = build_wear_context(pressureCheck={"result": "add", "hotPsi": None, "targetPsi": None})

    response = post_analysis(build_analysis_request(context=context))

    assert get_error(response) == (422, "invalid_request")


def test_requests_are_rate_limited(create_client, prepare_request, post_analysis):
    client = create_client(analysis_requests_per_account_per_hour=1)
    request = prepare_request()
    post_analysis(request, client=client)

    assert get_error(post_analysis(request, client=client)) == (429, "rate_limited")


def test_analysis_counts_against_the_record_quota(create_client, prepare_request, post_analysis):
    client = create_client(max_records_per_account=1)
    post_analysis(prepare_request(), client=client)

    assert get_error(post_analysis(prepare_request(), client=client)) == (403, "quota_exceeded")


def test_phone_cannot_push_an_analysis(client, user):
    body = {"cursor": 0, "records": {"wearAnalysis": []}}

    response = client.post("/sync", json=body, headers=user.auth_headers)

    assert get_error(response) == (422, "invalid_request")


def test_export_holds_photo_and_analysis_records(client, user, prepare_request, post_analysis):
    request = prepare_request()
    post_analysis(request)

    records = client.get("/export", headers=user.auth_headers).json()["records"]

    assert get_values(records["wearPhoto"], "id") == list(request["photoIds"].values())
    assert get_values(records["wearAnalysis"], "status") == ["done"]


def test_deleting_the_session_deletes_the_analysis(
    prepare_request, post_analysis, pull_analyses, sync
):
    session = build_session()
    sync(session=[session])
    post_analysis(prepare_request(sessionId=session["id"]))

    sync(session=[session | {"deleted": True, "updatedAt": LATER_INSTANT}])

    assert get_values(pull_analyses(), "deleted") == [True]


def test_deletion_that_loses_to_a_stored_edit_returns_the_analysis(
    prepare_request, post_analysis, sync
):
    session = build_session(updatedAt="2025-06-15T13:00:00.000Z")
    post_analysis(prepare_request(sessionId=session["id"]))
    cursor = sync(session=[session])["cursor"]

    response = sync(cursor, session=[session | {"deleted": True, "updatedAt": LATER_INSTANT}])

    assert get_values(response["records"]["wearAnalysis"], "deleted") == [False]
