from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from rostrum.auth.passwords import MAX_PASSWORD_BYTES
from rostrum.core.schemas import ApiSchema, CurrencyCode, Name, ShortText
from rostrum.sync.records.accounts import UserRecord


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=MAX_PASSWORD_BYTES), AfterValidator(check_password_size)
]
Secret = Annotated[str, Field(max_length=2000)]


class RegisterRequest(ApiSchema):
    email: Email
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
