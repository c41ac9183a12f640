from threading import Event, Thread
from unittest.mock import Mock

from sqlalchemy.exc import OperationalError

from dev.sample_records import build_session, build_wear_photo
from dev.server_process import run_server_process
from outlap_server.analysis import jobs, service
from tests.analysis.helpers import get_values
from tests.faults import drop_blocked_connection, lock_table, wait_until_blocked
from tests.helpers import WAIT_TIMEOUT_SECONDS, wait_until


def test_pending_analysis_resumes_after_a_restart(
    create_client, prepare_request, store_request, pull_analyses
):
    store_request(prepare_request())

    create_client()

    wait_until(lambda: get_values(pull_analyses(), "status") == ["done"])


def test_analysis_resumes_after_the_server_is_killed_during_it(
    create_client,
    prepare_request,
    store_request,
    pull_analyses,
    settings,
    database,
    execute_sql,
    tmp_path,
):
    store_request(prepare_request())
    with (
        lock_table(database, "photo_files"),
        run_server_process(settings, {"WORKERS": "1"}, tmp_path / "log") as server,
    ):
        wait_until_blocked(execute_sql)
        server.kill()

    create_client()

    wait_until(lambda: get_values(pull_analyses(), "status") == ["done"])


def test_analysis_resumes_after_its_connection_is_dropped(
    create_client, prepare_request, store_request, pull_analyses, database, execute_sql, monkeypatch
):
    store_request(prepare_request())
    monkeypatch.setattr(jobs, "RESUME_INTERVAL_SECONDS", 0.05)

    with lock_table(database, "photo_files"):
        create_client()
        drop_blocked_connection(execute_sql)

    wait_until(lambda: get_values(pull_analyses(), "status") == ["done"])


def test_resuming_continues_after_an_unexpected_error(
    create_client, prepare_request, store_request, pull_analyses, monkeypatch
):
    store_request(prepare_request())
    monkeypatch.setattr(jobs, "RESUME_INTERVAL_SECONDS", 0.05)
    monkeypatch.setattr(service, "select_suggestions", Mock(side_effect=[ValueError(), []]))

    create_client()

    wait_until(lambda: get_values(pull_analyses(), "status") == ["done"])


def test_failed_analysis_can_be_retried(
    prepare_request, post_analysis, pull_analyses, run_during_analysis
):
    request = prepare_request()
    run_during_analysis(lambda: 1 / 0)
    post_analysis(request)
    failed_status = pull_analyses()[0]["status"]

    post_analysis(request)

    assert (failed_status, pull_analyses()[0]["status"]) == ("failed", "done")


def test_database_error_leaves_the_analysis_pending(
    prepare_request, post_analysis, pull_analyses, run_during_analysis
):
    def raise_database_error():
        raise OperationalError("SELECT 1", None, ConnectionError())

    run_during_analysis(raise_database_error)

    post_analysis(prepare_request())

    assert get_values(pull_analyses(), "status") == ["pending"]


def test_result_for_replaced_photos_is_discarded(
    prepare_request, post_analysis, pull_analyses, store_request, run_during_analysis
):
    request = prepare_request()
    retake = prepare_request(sessionId=request["sessionId"])
    run_during_analysis(lambda: store_request(retake))

    post_analysis(request)

    [analysis] = pull_analyses()
    assert (analysis["status"], analysis["photoIds"]) == ("pending", retake["photoIds"])


def test_result_does_not_restore_a_deleted_analysis(
    prepare_request, post_analysis, pull_analyses, sync, run_during_analysis
):
    request = prepare_request()
    tombstone = build_session(id=request["sessionId"], deleted=True)
    run_during_analysis(lambda: sync(session=[tombstone]))

    post_analysis(request)

    assert get_values(pull_analyses(), "deleted") == [True]


def test_requests_are_answered_during_an_analysis(
    client, prepare_request, post_analysis, run_during_analysis
):
    started, released = Event(), Event()
    run_during_analysis(lambda: (started.set(), released.wait(WAIT_TIMEOUT_SECONDS)))
    thread = Thread(target=post_analysis, args=(prepare_request(),))
    thread.start()
    started.wait(WAIT_TIMEOUT_SECONDS)

    outcome = (client.get("/health").status_code, thread.is_alive())

    released.set()
    thread.join()
    assert outcome == (200, True)


def test_deleting_the_account_during_an_analysis_leaves_no_rows(
    client, user, prepare_request, post_analysis, sync, execute_sql, run_during_analysis
):
    sync(wearPhoto=[build_wear_photo()])
    run_during_analysis(lambda: client.delete("/account", headers=user.auth_headers))

    post_analysis(prepare_request())

    tables = ("wear_photos", "photo_files", "wear_analyses")
    assert [execute_sql(f"TABLE {name}") for name in tables] == [[], [], []]
