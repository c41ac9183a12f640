"""Fixed-window rate limits, shared by all workers through the database."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Interval, bindparam, case, func
from sqlalchemy.dialects.postgresql import insert

from outlap_server.database import Database
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.hashing import compute_keyed_hash
from outlap_server.rate_limits.models import RateLimitCounter
from outlap_server.settings import Settings

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

WINDOW_END = func.now() + bindparam("window", type_=Interval)
IS_WINDOW_OVER = RateLimitCounter.expires_at <= func.now()
COUNT_REQUEST = (
    insert(RateLimitCounter)
    .values(key_hash=bindparam("key"), request_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash],
        set_={
            "request_count": case((IS_WINDOW_OVER, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_WINDOW_OVER, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def enforce_rate_limit(
    database: Database, settings: Settings, limit: RateLimit, subject: str
) -> None:
    """Counts one request by `subject`, and raises `rate_limited` past `limit.max_count`.

    The count commits by itself, so a request that later fails is still counted. Call this outside
    any other transaction.
    """
    key_hash = compute_keyed_hash(settings, limit.name, subject)
    with database.begin() as db:
        result = db.connection().execute(COUNT_REQUEST, {"key": key_hash, "window": limit.window})
        request_count, expires_at, now = result.one()
    if request_count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {limit.max_count} {limit.name} in"
            f" {limit.window.total_seconds():.0f} seconds is exceeded.",
            {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


async def get_client_key(connection: HTTPConnection) -> str:
    """Returns the client's IPv4 address, or its IPv6 /64, all of which one subscriber controls."""
    host = connection.client.host if connection.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


ClientKey = Annotated[str, Depends(get_client_key)]
