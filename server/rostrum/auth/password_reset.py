"""Password reset by a mailed, single-use code."""

import hmac
import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from rostrum.auth.credentials import replace_password
from rostrum.core.clock import get_current_time
from rostrum.core.mail import Mail
from rostrum.models.accounts import Credential, PasswordResetCode, User

CODE_DIGIT_COUNT = 8
CODE_LIFETIME_MINUTES = 15
MAX_FAILURES_PER_CODE = 5

RESET_MAIL_BODY = """\
Your Rostrum code is {code}

Enter it in the app within {minutes} minutes to choose a new password.

If you didn't ask for it, ignore this e-mail. Your password stays the same.
"""


def hash_code(code: str, secret_key: SecretStr) -> str:
    """The hash is keyed, because all codes of 8 digits can be tried against a plain one."""
    return hmac.new(secret_key.get_secret_value().encode(), code.encode(), "sha256").hexdigest()


def lock_credential(session: Session, *, email: str) -> Credential | None:
    """The lock serializes the guesses, and every other change to the user's reset code."""
    query = select(Credential).join(User).where(User.email == email)
    return session.scalar(query.with_for_update(of=Credential))


def issue_reset_code(session: Session, *, email: str, secret_key: SecretStr) -> Mail | None:
    """Replace the user's code and return the mail that holds it, or None for an unknown `email`."""
    credential = lock_credential(session, email=email)
    if credential is None:
        return None
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    session.merge(
        PasswordResetCode(
            user_id=credential.user_id,
            code_hash=hash_code(code, secret_key),
            failure_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    body = RESET_MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    return Mail(recipient=email, subject="Reset your Rostrum password", body=body)


def redeem_reset_code(
    session: Session, *, email: str, code: str, password_hash: str, secret_key: SecretStr
) -> bool:
    """Replace the password if `code` is valid. The caller also commits a failure, to count it."""
    credential = lock_credential(session, email=email)
    reset_code = session.get(PasswordResetCode, credential.user_id) if credential else None
    if (
        reset_code is None
        or reset_code.expires_at <= get_current_time()
        or reset_code.failure_count >= MAX_FAILURES_PER_CODE
    ):
        return False
    if not hmac.compare_digest(reset_code.code_hash, hash_code(code, secret_key)):
        reset_code.failure_count += 1
        return False
    replace_password(session, user_id=reset_code.user_id, password_hash=password_hash)
    return True
