from typing import Literal

from outlap_server.auth.schemas import Token
from outlap_server.schemas import ApiModel


class AuthenticationMessage(ApiModel):
    """The client's first and only message. A token in the URL would reach proxy logs."""

    access_token: Token


class ChangedMessage(ApiModel):
    """Prompts a sync when `cursor` differs from the client's."""

    type: Literal["changed"] = "changed"
    cursor: int
