"""One-time sign-in codes. Nothing here depends on whether the address has an account."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from outlap_server.auth.models import SignInCode
from outlap_server.auth.schemas import CODE_DIGIT_COUNT
from outlap_server.database import Database
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.hashing import compute_keyed_hash
from outlap_server.rate_limits.service import DAY, HOUR, RateLimit, enforce_rate_limit
from outlap_server.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5


def create_code(database: Database, settings: Settings, email: str, client_key: str) -> str:
    """Returns a new code for `email`, which replaces any earlier one."""
    client_limit = RateLimit(
        "code requests per client", settings.code_requests_per_client_per_hour, HOUR
    )
    address_limit = RateLimit(
        "code requests per address", settings.code_requests_per_address_per_hour, HOUR
    )
    enforce_rate_limit(database, settings, client_limit, client_key)
    enforce_rate_limit(database, settings, address_limit, email)

    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    values = {
        "code_hash": hash_code(settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    with database.begin() as db:
        db.execute(
            insert(SignInCode)
            .values(email_hash=hash_email(settings, email), **values)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
        )
    return code


def redeem_code(database: Database, settings: Settings, email: str, code: str) -> None:
    """Consumes the code of `email`, or raises `code_invalid` or `code_expired`."""
    limit_attempts_across_codes(database, settings, email)
    with database.begin() as db:
        # The row lock makes concurrent attempts count one at a time.
        stored = db.scalar(
            select(SignInCode).where(is_usable_code(settings, email)).with_for_update()
        )
        if stored is None:
            raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no usable code.")
        if hmac.compare_digest(stored.code_hash, hash_code(settings, email, code)):
            db.delete(stored)
            return
        stored.failed_attempt_count += 1
    raise ApiError(ErrorCode.CODE_INVALID, "The code does not match.")


def delete_code(db: Session, settings: Settings, email: str) -> None:
    db.execute(delete(SignInCode).where(SignInCode.email_hash == hash_email(settings, email)))


def limit_attempts_across_codes(database: Database, settings: Settings, email: str) -> None:
    """Keeps a new code from resetting the number of guesses.

    An attempt counts only while a code is usable, so nobody can lock an address out without
    sending its owner mail.
    """
    with database.begin() as db:
        has_usable_code = db.scalar(select(exists().where(is_usable_code(settings, email))))
    if not has_usable_code:
        raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no usable code.")
    limit = RateLimit("code attempts", settings.code_attempts_per_address_per_day, DAY)
    enforce_rate_limit(database, settings, limit, email)


def is_usable_code(settings: Settings, email: str) -> ColumnElement[bool]:
    return and_(
        SignInCode.email_hash == hash_email(settings, email),
        SignInCode.expires_at > func.now(),
        SignInCode.failed_attempt_count < MAX_ATTEMPTS_PER_CODE,
    )


def hash_email(settings: Settings, email: str) -> str:
    return compute_keyed_hash(settings, "email", email)


def hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "sign-in code", f"{email}:{code}")
