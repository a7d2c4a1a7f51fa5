"""Signs and verifies access and refresh tokens."""

from datetime import datetime, timedelta
from functools import lru_cache
from typing import Literal
from uuid import UUID

import jwt
from pydantic import BaseModel, ConfigDict, Field, SecretStr, ValidationError

from rostrum.core.errors import AuthenticationError

TokenType = Literal["access", "refresh"]

ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 2000
TOKEN_LIFETIMES: dict[TokenType, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=365),
}


class TokenClaims(BaseModel):
    model_config = ConfigDict(validate_by_name=True, serialize_by_alias=True, frozen=True)

    token_type: TokenType = Field(alias="type")
    user_id: UUID = Field(alias="sub")
    auth_session_id: UUID = Field(alias="sid")
    epoch: UUID
    # Number of refreshes that preceded this token.
    generation: int
    expires_at: datetime = Field(alias="exp")


def encode_token(claims: TokenClaims, secret_key: SecretStr) -> str:
    payload = {**claims.model_dump(mode="json"), "exp": claims.expires_at}
    return jwt.encode(payload, secret_key.get_secret_value(), ALGORITHM)


@lru_cache(DECODED_TOKEN_CACHE_SIZE)
def decode_token(token: str, token_type: TokenType, secret_key: SecretStr) -> TokenClaims:
    """Verify the signature and the type. The caller checks `expires_at` and revocation."""
    try:
        key = secret_key.get_secret_value()
        payload = jwt.decode(token, key, [ALGORITHM], options={"verify_exp": False})
        claims = TokenClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise AuthenticationError("invalid_token", "token is malformed or not signed") from error
    if claims.token_type != token_type:
        message = f"token type must be {token_type}, got {claims.token_type}"
        raise AuthenticationError("invalid_token", message)
    return claims
