import logging
from typing import Annotated

from fastapi import APIRouter, Depends, Request, status
from fastapi.concurrency import run_in_threadpool

from outlap_server.auth import codes, logins
from outlap_server.auth.mailer import Mailer, MailError
from outlap_server.auth.schemas import (
    AuthTokens,
    CodeRequest,
    CodeVerification,
    RefreshTokenRequest,
)
from outlap_server.database import DatabaseDependency
from outlap_server.errors import ApiError, ErrorCode, declare_errors
from outlap_server.rate_limits.service import MINUTE, ClientKey, RateLimit, enforce_rate_limit
from outlap_server.settings import SettingsDependency

logger = logging.getLogger(__name__)


def limit_auth_requests(
    database: DatabaseDependency, settings: SettingsDependency, client_key: ClientKey
) -> None:
    limit = RateLimit("auth requests", settings.auth_requests_per_client_per_minute, MINUTE)
    enforce_rate_limit(database, settings, limit, client_key)


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(limit_auth_requests)])


@router.post(
    "/request",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(ErrorCode.MAIL_UNAVAILABLE),
)
async def request_code(
    body: CodeRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    client_key: ClientKey,
    mailer: Annotated[Mailer, Depends(get_mailer)],
) -> None:
    """Emails a sign-in code. The response is the same whether or not the account exists."""
    code = await run_in_threadpool(codes.create_code, database, settings, body.email, client_key)
    try:
        await mailer.send_sign_in_code(body.email, code)
    except MailError as error:
        logger.exception("Sending a sign-in code failed")
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The code could not be sent.") from error


@router.post("/verify", responses=declare_errors(ErrorCode.CODE_INVALID, ErrorCode.CODE_EXPIRED))
def verify_code(
    body: CodeVerification, database: DatabaseDependency, settings: SettingsDependency
) -> AuthTokens:
    """Exchanges a code for tokens. The first sign-in creates the account."""
    codes.redeem_code(database, settings, body.email, body.code)
    return logins.create_login(database, settings, body.email)


@router.post("/refresh", responses=declare_errors(ErrorCode.UNAUTHORIZED))
def refresh_tokens(
    body: RefreshTokenRequest, database: DatabaseDependency, settings: SettingsDependency
) -> AuthTokens:
    """Rotates the refresh token. Repeating the request returns the same refresh token."""
    return logins.refresh_login(database, settings, body.refresh_token)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT, responses=declare_errors())
def sign_out(body: RefreshTokenRequest, database: DatabaseDependency) -> None:
    """Revokes this phone's tokens. An unknown token is not an error."""
    logins.delete_login(database, body.refresh_token)
