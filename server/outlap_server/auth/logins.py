"""Logins and their rotating refresh tokens.

A refresh token is "<login id>.<secret>". Each secret is a keyed hash of the token before it, so a
refresh whose response was lost can be repeated and returns the same token, although only hashes
are stored.
"""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from outlap_server.account.models import User
from outlap_server.auth.access_tokens import (
    ACCESS_TOKEN_LIFETIME,
    AccessClaims,
    UnauthorizedError,
    encode_access_token,
)
from outlap_server.auth.models import Login
from outlap_server.auth.schemas import AuthTokens
from outlap_server.database import Database
from outlap_server.events.notifications import notify_user
from outlap_server.hashing import compute_keyed_hash
from outlap_server.settings import Settings

# Counted from the last refresh. It spans the off-season.
REFRESH_TOKEN_LIFETIME = timedelta(days=365)


def create_login(database: Database, settings: Settings, email: str) -> AuthTokens:
    """Signs in to the account of the verified address `email`, creating it the first time."""
    with database.begin() as db:
        user_id = db.scalars(
            insert(User)
            .values(email=email)
            # Unlike DO NOTHING, an update returns the existing row.
            .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
            .returning(User.id)
        ).one()
        login = Login(id=uuid4(), user_id=user_id)
        tokens = issue_tokens(settings, login, f"{login.id}.{secrets.token_hex()}", email)
        db.add(login)
    return tokens


def refresh_login(database: Database, settings: Settings, refresh_token: str) -> AuthTokens:
    """Accepts the current token or the one before it. Any other token revokes the login.

    An older token means that two parties hold the login, and one of them has copied it.
    """
    with database.begin() as db:
        if login := lock_login(db, refresh_token):
            next_secret = compute_keyed_hash(settings, "next refresh token", refresh_token)
            next_token = f"{login.id}.{next_secret}"
            if any(
                is_current_token(settings, login, token) for token in (refresh_token, next_token)
            ):
                email = db.get_one(User, login.user_id).email
                return issue_tokens(settings, login, next_token, email)
            revoke_login(db, login)
    raise UnauthorizedError("The refresh token is invalid, expired or revoked.")


def delete_login(database: Database, refresh_token: str) -> None:
    """Revokes the login that `refresh_token` names. As in a refresh, an older token does so too."""
    with database.begin() as db:
        if login := lock_login(db, refresh_token):
            revoke_login(db, login)


def get_login_revision(database: Database, login_id: UUID) -> int:
    """Returns the user's current revision, or raises `unauthorized` if the login is revoked."""
    with database.begin() as db:
        revision = db.scalar(select(User.revision).join(Login).where(Login.id == login_id))
    if revision is None:
        raise UnauthorizedError("The access token is revoked.")
    return revision


def lock_login(db: Session, refresh_token: str) -> Login | None:
    try:
        login_id = UUID(refresh_token.partition(".")[0])
    except ValueError:
        return None
    return db.scalar(
        select(Login).where(Login.id == login_id, Login.expires_at > func.now()).with_for_update()
    )


def revoke_login(db: Session, login: Login) -> None:
    db.delete(login)
    notify_user(db, login.user_id)


def issue_tokens(settings: Settings, login: Login, refresh_token: str, email: str) -> AuthTokens:
    now = datetime.now(UTC)
    login.refresh_token_hash = hash_refresh_token(settings, refresh_token)
    login.expires_at = now + REFRESH_TOKEN_LIFETIME
    claims = AccessClaims(login.user_id, login.id, now + ACCESS_TOKEN_LIFETIME)
    return AuthTokens(
        access_token=encode_access_token(settings, claims), refresh_token=refresh_token, email=email
    )


def is_current_token(settings: Settings, login: Login, refresh_token: str) -> bool:
    return hmac.compare_digest(
        login.refresh_token_hash, hash_refresh_token(settings, refresh_token)
    )


def hash_refresh_token(settings: Settings, refresh_token: str) -> str:
    return compute_keyed_hash(settings, "refresh token", refresh_token)
