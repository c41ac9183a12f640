from collections import Counter

import jwt
import pytest

from tests.helpers import get_error, run_concurrently

EMAIL = "rider@example.com"


@pytest.fixture
def request_code(client, mailer):
    def request():
        assert client.post("/auth/request", json={"email": EMAIL}).status_code == 204
        return mailer.codes_by_email[EMAIL]

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def get_user_id(response):
    return jwt.decode(response.json()["accessToken"], options={"verify_signature": False})["sub"]


def test_code_gives_a_working_access_token(client, request_code):
    token = verify_code(client, request_code()).json()["accessToken"]

    assert client.get("/export", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_code_keeps_leading_zeros(request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42)

    assert request_code() == "000042"


def test_second_sign_in_reaches_the_same_account(client, request_code):
    user_ids = {get_user_id(verify_code(client, request_code())) for _ in range(2)}

    assert len(user_ids) == 1


def test_case_and_spaces_do_not_matter(client, mailer):
    client.post("/auth/request", json={"email": "  Rider @Example.COM\n"})
    code = mailer.codes_by_email["rider@example.com"]

    response = verify_code(client, f" {code[:3]} {code[3:]} ", "RIDER@example.com ")

    assert response.json()["email"] == "rider@example.com"


@pytest.mark.parametrize(
    "email", ["", "rider", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com"]
)
def test_invalid_address_gets_no_mail(client, mailer, email):
    response = client.post("/auth/request", json={"email": email})

    assert get_error(response) == (422, "invalid_request")
    assert mailer.codes_by_email == {}


def test_responses_do_not_reveal_whether_an_account_exists(client, user):
    def get_responses(email):
        responses = [
            verify_code(client, "123456", email),
            client.post("/auth/request", json={"email": email}),
        ]
        return [(r.status_code, dict(r.headers), r.content) for r in responses]

    assert get_responses(user.email) == get_responses("unknown@example.com")


def test_neither_code_nor_address_is_stored_in_clear(request_code, execute_sql):
    code = request_code()

    [(email_hash, code_hash)] = execute_sql("SELECT email_hash, code_hash FROM sign_in_codes")

    assert (len(email_hash), len(code_hash)) == (64, 64)
    assert code_hash != code
    assert "rider" not in email_hash


def test_wrong_code(client, request_code):
    assert get_error(verify_code(client, get_wrong_code(request_code()))) == (400, "code_invalid")


def test_code_of_another_address(client, request_code):
    response = verify_code(client, request_code(), "other@example.com")

    assert get_error(response) == (400, "code_expired")


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("age", "expected_status"), [("9 minutes", 200), ("10 minutes", 400)])
def test_code_lasts_ten_minutes(client, request_code, execute_sql, age, expected_status):
    code = request_code()
    execute_sql(f"UPDATE sign_in_codes SET expires_at = expires_at - interval '{age}'")

    assert verify_code(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, request_code, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    request_code()
    request_code()

    assert get_error(verify_code(client, "111111")) == (400, "code_invalid")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, request_code, wrong_count, expected_status):
    code = request_code()
    for _ in range(wrong_count):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_concurrent_guesses_get_five_attempts(client, request_code):
    wrong_code = get_wrong_code(request_code())

    responses = run_concurrently(lambda _: verify_code(client, wrong_code), 16)

    assert Counter(r.json()["code"] for r in responses) == {"code_invalid": 5, "code_expired": 11}


def test_concurrent_verifications_sign_in_once(client, request_code):
    code = request_code()

    responses = run_concurrently(lambda _: verify_code(client, code), 8)

    assert Counter(r.status_code for r in responses) == {200: 1, 400: 7}


def test_new_codes_do_not_reset_the_daily_attempts(client, request_code):
    for _ in range(4):
        wrong_code = get_wrong_code(request_code())
        for _ in range(5):
            verify_code(client, wrong_code)

    assert get_error(verify_code(client, request_code())) == (429, "rate_limited")


def test_attempts_without_a_code_do_not_lock_the_address(client, request_code):
    for _ in range(21):
        verify_code(client, "000000")

    assert verify_code(client, request_code()).status_code == 200


def test_limits_code_requests_per_address_across_clients(create_client, request_code):
    for _ in range(5):
        request_code()

    other_client = create_client(client_host="192.0.2.2")
    response = other_client.post("/auth/request", json={"email": EMAIL.upper()})

    assert get_error(response) == (429, "rate_limited")


def test_limits_code_requests_per_client_across_addresses(create_client):
    client = create_client(code_requests_per_client_per_hour=2)

    responses = [client.post("/auth/request", json={"email": f"{n}@example.com"}) for n in "abc"]

    assert [response.status_code for response in responses] == [204, 204, 429]
