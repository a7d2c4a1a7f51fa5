import secrets
from functools import cache

import bcrypt

MAX_PASSWORD_BYTES = 72
BCRYPT_ROUNDS = 12


def hash_password(password: str) -> str:
    return bcrypt.hashpw(password.encode(), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing `password_hash` takes as long, to hide unknown addresses."""
    encoded_password = password.encode()
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        return False
    return bcrypt.checkpw(encoded_password, (password_hash or get_dummy_hash()).encode())
