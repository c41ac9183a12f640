from dataclasses import replace
from datetime import UTC, datetime

import jwt
import pytest
from pydantic import SecretStr

from outlap_server.auth.access_tokens import decode_access_token, encode_access_token
from tests.helpers import get_error, run_concurrently


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_tokens(client, refresh_token):
    return post_refresh(client, refresh_token).json()["refreshToken"]


def get_export_status(client, access_token):
    return client.get("/export", headers={"Authorization": f"Bearer {access_token}"}).status_code


def test_access_token_names_the_user_and_lasts_fifteen_minutes(user):
    payload = jwt.decode(user.access_token, options={"verify_signature": False})

    assert payload["sub"] == str(user.id)
    assert round((payload["exp"] - datetime.now(UTC).timestamp()) / 60) == 15


def test_expired_access_token(client, settings, user):
    claims = replace(decode_access_token(settings, user.access_token), expires_at=datetime.now(UTC))

    assert get_export_status(client, encode_access_token(settings, claims)) == 401


def test_access_token_signed_with_another_secret(client, settings, user):
    claims = decode_access_token(settings, user.access_token)
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr("x" * 32)})

    assert get_export_status(client, encode_access_token(other_settings, claims)) == 401


def test_refresh_token_is_not_an_access_token(client, user):
    assert get_export_status(client, user.refresh_token) == 401


def test_refresh_returns_new_working_tokens(client, user):
    tokens = post_refresh(client, user.refresh_token).json()

    assert tokens["refreshToken"] != user.refresh_token
    assert get_export_status(client, tokens["accessToken"]) == 200
    assert post_refresh(client, tokens["refreshToken"]).status_code == 200


def test_refresh_token_is_stored_hashed(user, execute_sql):
    [(row,)] = execute_sql("SELECT logins::text FROM logins")

    assert user.refresh_token.partition(".")[2] not in row


def test_refresh_with_a_lost_response_can_be_repeated(client, user):
    lost_token = rotate_tokens(client, user.refresh_token)

    assert rotate_tokens(client, user.refresh_token) == lost_token


def test_concurrent_refreshes_return_one_token(client, user):
    tokens = run_concurrently(lambda _: rotate_tokens(client, user.refresh_token), 6)

    assert len(set(tokens)) == 1


def test_reusing_an_older_token_revokes_the_login(client, user):
    current_token = rotate_tokens(client, rotate_tokens(client, user.refresh_token))

    assert get_error(post_refresh(client, user.refresh_token)) == (401, "unauthorized")
    assert get_error(post_refresh(client, current_token)) == (401, "unauthorized")


def test_expired_refresh_token(client, user, execute_sql):
    execute_sql("UPDATE logins SET expires_at = now()")

    assert get_error(post_refresh(client, user.refresh_token)) == (401, "unauthorized")


@pytest.mark.parametrize("token", ["", "text", "\0", "0b9f6f0e-7c1d-4e55-9a3b-2f6d1c8e4a70.secret"])
def test_unknown_refresh_token(client, token):
    assert get_error(post_refresh(client, token)) == (401, "unauthorized")


def test_sign_out_invalidates_both_tokens(client, user):
    client.post("/auth/sign-out", json={"refreshToken": user.refresh_token})

    assert post_refresh(client, user.refresh_token).status_code == 401
    assert get_export_status(client, user.access_token) == 401


def test_sign_out_leaves_another_phone_signed_in(client, user, create_user):
    other_phone = create_user(user.email)

    client.post("/auth/sign-out", json={"refreshToken": user.refresh_token})

    assert get_export_status(client, other_phone.access_token) == 200


def test_sign_out_can_be_repeated(client, user):
    body = {"refreshToken": user.refresh_token}

    assert [client.post("/auth/sign-out", json=body).status_code for _ in range(2)] == [204, 204]
