from typing import Annotated

from pydantic import AfterValidator, AliasChoices, EmailStr, Field

from dawnleaf.schemas import WITHOUT_NUL_PATTERN, Schema, TrimmedText
from dawnleaf.users.schemas import DeviceId

RESET_CODE_LENGTH = 6

Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=1, max_length=128, pattern=WITHOUT_NUL_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=8)]
Token = Annotated[TrimmedText, Field(max_length=1000)]
ResetCode = Annotated[
    str, Field(min_length=RESET_CODE_LENGTH, max_length=RESET_CODE_LENGTH, pattern=r"^[0-9]+$")
]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword


class SignInRequest(Schema):
    email: Email
    password: Password


class RefreshRequest(Schema):
    refresh_token: Token


class SignOutRequest(Schema):
    refresh_token: Token | None = None
    device_id: DeviceId | None = None
    """The device to unregister, so that it receives no more pushes."""


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: ResetCode
    password: NewPassword = Field(validation_alias=AliasChoices("password", "newPassword"))


class TokenPair(Schema):
    access_token: str
    refresh_token: str
