from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from outlap_server.schemas import ApiModel

CODE_DIGIT_COUNT = 6
MAX_TOKEN_LENGTH = 1000


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, BeforeValidator(remove_whitespace), AfterValidator(str.lower)]
Token = Annotated[str, Field(max_length=MAX_TOKEN_LENGTH)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[
        str, Field(pattern=f"^[0-9]{{{CODE_DIGIT_COUNT}}}$"), BeforeValidator(remove_whitespace)
    ]


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class AuthTokens(ApiModel):
    access_token: str = Field(description="A JWT whose `sub` is the user id.")
    refresh_token: str
    email: str = Field(description="The account's address, in lower case.")
