from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from rostrum.auth.passwords import MAX_PASSWORD_BYTES
from rostrum.core.schemas import ApiSchema, CurrencyCode, Name, ShortText
from rostrum.sync.records.accounts import UserRecord


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


def check_literal_address(email: str) -> str:
    """The `email` package decodes an RFC 2047 encoded word, and would mail another address."""
    if "=?" in email:
        raise ValueError("email must not contain =?")
    return email


Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewEmail = Annotated[Email, AfterValidator(check_literal_address)]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=MAX_PASSWORD_BYTES), AfterValidator(check_password_size)
]
Secret = Annotated[str, Field(max_length=2000)]


class RegisterRequest(ApiSchema):
    email: NewEmail
    password: NewPassword
    display_name: Name
    currency: CurrencyCode = "USD"


class LoginRequest(ApiSchema):
    email: Email
    password: Secret


class RefreshTokenRequest(ApiSchema):
    refresh_token: Secret


class PasswordResetRequest(ApiSchema):
    email: Email


class ConfirmPasswordResetRequest(ApiSchema):
    email: Email
    code: ShortText
    password: NewPassword


class TokenPair(ApiSchema):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    user: UserRecord
