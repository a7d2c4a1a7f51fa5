from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the UTC time truncated to milliseconds, the precision of the API."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)
