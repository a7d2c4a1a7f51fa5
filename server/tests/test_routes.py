"""Properties of every route."""

import re
from unittest.mock import Mock
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import Session

from rostrum.auth import service
from rostrum.core.dependencies import open_session
from tests.support.accounts import log_in
from tests.support.files import upload_photo
from tests.support.responses import get_error


def test_only_health_and_auth_routes_are_public(client):
    public_paths = [
        path
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
        if client.request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code != 401
    ]

    assert [path for path in public_paths if not path.startswith("/auth/")] == ["/health"]


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [(RuntimeError, (500, "server_error")), (PoolTimeoutError, (503, "database_unavailable"))],
)
def test_unexpected_error_has_an_error_body(client, user, monkeypatch, error, expected_error):
    monkeypatch.setattr(service, "authenticate_user", Mock(side_effect=error))
    non_raising_client = TestClient(client.app, "https://testserver", raise_server_exceptions=False)

    assert get_error(log_in(non_raising_client, user.email)) == expected_error


@pytest.mark.parametrize(
    "path",
    [
        "/health",
        "/account/export",
        "/sync/pull",
        "/{file_path}",
        "/clubs/{club_id}/invite-code",
        "/clubs/{club_id}/ledger",
    ],
)
def test_reading_route_releases_its_connection_before_it_returns(client, club, monkeypatch, path):
    file_path = upload_photo(club.admin)
    transaction_states = []

    def open_observed_session():
        with Session(client.app.state.engine, expire_on_commit=False) as session:
            yield session
            transaction_states.append(session.in_transaction())

    monkeypatch.setitem(client.app.dependency_overrides, open_session, open_observed_session)

    club.admin.send_request("GET", path.format(club_id=club.id, file_path=file_path))

    assert transaction_states == [False]
