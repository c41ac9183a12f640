"""The one JSON shape of every error response."""

import logging
from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from outlap_server.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    CODE_INVALID = "code_invalid"
    CODE_EXPIRED = "code_expired"
    UNAUTHORIZED = "unauthorized"
    QUOTA_EXCEEDED = "quota_exceeded"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    CURSOR_AHEAD = "cursor_ahead"
    BODY_TOO_LARGE = "body_too_large"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"
    WEATHER_UNAVAILABLE = "weather_unavailable"


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.CODE_INVALID: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.QUOTA_EXCEEDED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.CURSOR_AHEAD: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.WEATHER_UNAVAILABLE: 503,
}

CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


class ErrorBody(ApiModel):
    """Clients act on `code`. `message` is for developers."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    """Ends the request with the response for `code`."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


def build_error_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorBody(code=code, message=message)
    return JSONResponse(body.model_dump(), STATUS_BY_CODE[code], headers)


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Returns a route's OpenAPI `responses` for `codes` and for the errors of every route."""
    all_codes = (
        ErrorCode.BAD_REQUEST,
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.INTERNAL_ERROR,
        ErrorCode.DATABASE_UNAVAILABLE,
        *codes,
    )
    return {
        status: {
            "model": ErrorBody,
            "description": ", ".join(code for code in all_codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in all_codes})
    }


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Names each failing field and its rule."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_REPORTED_FIELD_COUNT]
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return build_error_response(ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return build_error_response(code, error.detail, error.headers)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return build_error_response(ErrorCode.BAD_REQUEST, "The upload was interrupted.")

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable", exc_info=error)
        return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and uvicorn logs it.
        return build_error_response(ErrorCode.INTERNAL_ERROR, "An unexpected error occurred.")
