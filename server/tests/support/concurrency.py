import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from rostrum.models.sync import Scope

TIMEOUT_SECONDS = 60
BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until(condition):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition not met in {TIMEOUT_SECONDS} s"
        time.sleep(0.01)
    return result


def count_blocked_transactions(engine):
    with engine.connect() as connection:
        return connection.scalar(BLOCKED_COUNT_QUERY)


def run_concurrently(session, scope_id, *functions):
    """Return the results of `functions`, which all block on the scope's lock before any gets it."""
    session.get_one(Scope, scope_id, with_for_update=True)
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        try:
            wait_until(lambda: count_blocked_transactions(session.bind) == len(functions))
        finally:
            session.rollback()
        return [future.result() for future in futures]
