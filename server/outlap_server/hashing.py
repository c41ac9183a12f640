"""Keyed hashes, for values that the database must recognize but not reveal."""

import hmac

from outlap_server.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Returns HMAC-SHA256 in hexadecimal. `purpose` keeps the hashes of different uses apart.

    An unkeyed hash would not protect a six-digit code or an IP address, which can be enumerated.
    """
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
