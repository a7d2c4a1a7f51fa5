"""Sliding-window rate limits, stored in PostgreSQL so that all processes share them.

An `account` is a user id, or an e-mail address on the routes that have no token.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from hashlib import sha256
from ipaddress import IPv6Address, IPv6Network
from math import ceil
from typing import Literal

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from rostrum.core.clock import get_current_time
from rostrum.core.errors import RateLimitError
from rostrum.models.rate_limits import RateLimitAttempt

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_ACCOUNT_AND_NETWORK = 10
MAX_FAILURES_PER_NETWORK = 100
RESET_MAIL_WINDOW = timedelta(hours=1)
MAX_RESET_MAILS_PER_ACCOUNT = 3


def hash_account(account: str) -> str:
    return sha256(account.encode()).hexdigest()


def get_client_network(client_address: str) -> str:
    """Return the /64 prefix of an IPv6 address, since one subscriber controls all of it."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def lock_key(session: Session, key: str) -> None:
    """Serialize the transactions that count the attempts of `key`."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def check_limit(session: Session, *, action: str, max_count: int, **column_values: str) -> None:
    now = get_current_time()
    query = (
        select(RateLimitAttempt.expires_at)
        .filter_by(action=action, **column_values)
        .where(RateLimitAttempt.expires_at > now)
    )
    expiry_times = session.scalars(query).all()
    if len(expiry_times) >= max_count:
        delay_seconds = ceil((min(expiry_times) - now).total_seconds())
        message = f"limit of {max_count} {action} attempts reached, retry in {delay_seconds} s"
        raise RateLimitError(message, retry_after_seconds=delay_seconds)


@contextmanager
def limit_failures(
    session: Session,
    *,
    action: Literal["password", "invite_code"],
    account: str,
    client_address: str,
) -> Iterator[None]:
    """Count the block as a failure if it raises. Commits before the block and after its success.

    The attempt is recorded first, so that parallel guesses cannot exceed the limit.
    """
    network = get_client_network(client_address)
    key = {"account_hash": hash_account(account), "client_network": network}
    lock_key(session, network)
    check_limit(session, action=action, max_count=MAX_FAILURES_PER_ACCOUNT_AND_NETWORK, **key)
    check_limit(session, action=action, max_count=MAX_FAILURES_PER_NETWORK, client_network=network)
    attempt = RateLimitAttempt(action=action, expires_at=get_current_time() + FAILURE_WINDOW, **key)
    session.add(attempt)
    session.commit()

    yield

    session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id == attempt.id))
    session.commit()


def count_reset_mail(session: Session, *, email: str) -> None:
    key = {"action": "reset_mail", "account_hash": hash_account(email)}
    lock_key(session, key["account_hash"])
    check_limit(session, max_count=MAX_RESET_MAILS_PER_ACCOUNT, **key)
    session.add(RateLimitAttempt(expires_at=get_current_time() + RESET_MAIL_WINDOW, **key))


def delete_attempts(session: Session, *, accounts: Iterable[str]) -> None:
    hashes = [hash_account(account) for account in accounts]
    session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.account_hash.in_(hashes)))
