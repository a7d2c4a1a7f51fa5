"""The steps of a push that use psycopg directly, without SQLAlchemy's error handling."""

import pytest

from rostrum.core import bulk_writes
from rostrum.core.query_pipeline import get_driver_connection, send_statement
from rostrum.sync import batch, cached_table
from tests.support.database import terminate_backend
from tests.support.factories import build_change, build_record
from tests.support.responses import get_error


@pytest.fixture(params=[batch, cached_table, bulk_writes], ids=["lock", "lookup", "insert"])
def failed_response(request, user, session):
    """The response to a push whose connection is terminated before a module's first statement."""

    def terminate_and_send(push_session, *arguments):
        monkeypatch.undo()
        terminate_backend(session, get_driver_connection(push_session).info.backend_pid)
        return send_statement(push_session, *arguments)

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(request.param, "send_statement", terminate_and_send)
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
