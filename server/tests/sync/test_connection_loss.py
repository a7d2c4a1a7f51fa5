"""The steps of a push that use psycopg directly, without SQLAlchemy's error handling."""

import pytest
from sqlalchemy import func, select

from rostrum.sync import batch, push
from tests.support.factories import build_change, build_record
from tests.support.responses import get_error

TERMINATION_TIMEOUT_MS = 5000


@pytest.fixture(params=[(push, "open_pipeline"), (batch, "insert_rows")], ids=["lookup", "insert"])
def failed_response(request, user, session):
    """The response to a push whose database connection is terminated before one step."""
    module, function_name = request.param
    run_step = getattr(module, function_name)

    def terminate_and_run_step(push_session, *arguments):
        process_id = push_session.scalar(select(func.pg_backend_pid()))
        session.execute(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))
        return run_step(push_session, *arguments)

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(module, function_name, terminate_and_run_step)
        change = build_change("cars", "insert", build_record("cars"))
        return user.send_request("POST", "/sync/push", {"changes": [change]})


def test_lost_connection_is_a_503(failed_response):
    assert get_error(failed_response) == (503, "database_unavailable")


@pytest.mark.usefixtures("failed_response")
def test_next_push_gets_a_new_connection(user):
    user.insert_record("cars", name="Truggy")

    assert [car["name"] for car in user.pull_records("cars")] == ["Truggy"]


@pytest.mark.usefixtures("failed_response")
def test_lost_connection_frees_its_pool_slot(client, session):
    session.close()

    assert client.app.state.engine.pool.checkedout() == 0
