"""Behavior that all routes share: authentication, size limits and the error shape."""

import asyncio
import re

import httpx
import pytest
from fastapi.testclient import TestClient

from dev.database import replace_database_name
from outlap_server.app import create_api
from tests.helpers import get_error

RECORD_ID = "0b9f6f0e-7c1d-4e55-9a3b-2f6d1c8e4a70"
PUBLIC_PATH_PREFIXES = ("/health", "/weather", "/auth/")
PROTECTED_ROUTES = [
    (method, re.sub(r"\{\w+\}", RECORD_ID, path))
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if not path.startswith(PUBLIC_PATH_PREFIXES)
]
BODY_LIMITS = [
    ("POST", "/auth/request", 16 * 1024),
    ("POST", "/sync", 8 * 1024**2),
    ("PUT", f"/traces/{RECORD_ID}", 16 * 1024**2),
]
CHUNK = b" " * 4096


def stream_body(client, method, path, headers, byte_count):
    """Returns the response, and how many bytes of the body the server read."""
    read_byte_count = 0

    async def generate_chunks():
        nonlocal read_byte_count
        while read_byte_count < byte_count:
            read_byte_count += len(CHUNK)
            yield CHUNK

    async def send_request():
        async with httpx.AsyncClient(transport=httpx.ASGITransport(client.app)) as async_client:
            url = f"http://testserver{path}"
            return await async_client.request(
                method, url, headers=headers, content=generate_chunks()
            )

    return asyncio.run(send_request()), read_byte_count


def test_health(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_without_a_database(create_client, database_url):
    client = create_client(database_url=replace_database_name(database_url, "outlap_missing"))

    assert get_error(client.get("/health")) == (503, "database_unavailable")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}], ids=["none", "wrong"])
@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_needs_a_token(client, method, path, headers):
    assert get_error(client.request(method, path, headers=headers)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path", "limit"), BODY_LIMITS)
def test_declared_size_past_the_limit_is_refused_unread(client, user, method, path, limit):
    headers = user.auth_headers | {"Content-Length": str(limit + 1)}

    response, read_byte_count = stream_body(client, method, path, headers, limit + 1)

    assert (get_error(response), read_byte_count) == ((413, "body_too_large"), 0)


@pytest.mark.parametrize(("method", "path", "limit"), BODY_LIMITS)
def test_chunked_body_is_cut_off_at_the_limit(client, user, method, path, limit):
    response, read_byte_count = stream_body(client, method, path, user.auth_headers, limit * 2)

    assert (get_error(response), read_byte_count) == ((413, "body_too_large"), limit + len(CHUNK))


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}], ids=["none", "wrong"])
@pytest.mark.parametrize(
    ("method", "path", "content_type"),
    [
        ("POST", "/sync", "application/json"),
        ("POST", "/photos", "multipart/form-data; boundary=part"),
        ("PUT", f"/traces/{RECORD_ID}", "application/json"),
    ],
)
def test_large_body_without_a_token_is_refused_unread(client, method, path, content_type, headers):
    all_headers = headers | {"Content-Type": content_type}

    response, read_byte_count = stream_body(client, method, path, all_headers, 1024**2)

    assert (get_error(response), read_byte_count) == ((401, "unauthorized"), 0)


def test_unknown_path(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method(client):
    assert get_error(client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        (b"{", (422, "invalid_request")),
        (b'{"email": "\\ud800@example.com"}', (422, "invalid_request")),
        (b'{"email": "\xff"}', (400, "bad_request")),
    ],
    ids=["truncated", "lone surrogate", "invalid UTF-8"],
)
def test_malformed_body(client, body, expected_error):
    headers = {"Content-Type": "application/json"}

    assert get_error(client.post("/auth/request", content=body, headers=headers)) == expected_error


def test_unexpected_error_reveals_nothing():
    app = create_api()

    @app.get("/failure")
    def fail():
        raise RuntimeError("private")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "An unexpected error occurred."}


def test_large_response_is_compressed(client):
    assert client.get("/weather?lat=38&lon=-122").headers["Content-Encoding"] == "gzip"
