"""Fixtures. Tests share one database and are isolated by registering their own users."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete
from sqlalchemy.orm import Session

from dev_server.databases import prepare_database
from dev_server.senders import RecordingMailSender
from dev_server.settings import build_settings
from rostrum.auth import passwords
from rostrum.main import create_app
from rostrum.models.notifications import OutboxEntry
from rostrum.models.rate_limits import RateLimitAttempt
from tests.support.api_user import register_user
from tests.support.clubs import create_club
from tests.support.servers import PushGateway, run_server


@pytest.fixture(scope="session", autouse=True)
def _use_minimum_bcrypt_cost():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)
        yield


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    settings = build_settings("_pytest")
    settings.file_directory = tmp_path_factory.mktemp("files")
    prepare_database(settings.database_url, reset=True)
    return settings


@pytest.fixture(scope="session")
def mail_sender(settings):
    return RecordingMailSender(settings)


@pytest.fixture(scope="session")
def client(settings, mail_sender):
    app = create_app(settings, mail_sender=mail_sender)
    with TestClient(app, base_url="https://testserver") as client:
        yield client


@pytest.fixture
def session(client):
    with Session(client.app.state.engine) as session:
        yield session


@pytest.fixture(autouse=True)
def _clear_shared_rows(session):
    """All tests have the same client address and the same outbox."""
    session.execute(delete(RateLimitAttempt))
    session.execute(delete(OutboxEntry))
    session.commit()


@pytest.fixture
def user(client):
    return register_user(client)


@pytest.fixture
def other_user(client):
    return register_user(client)


@pytest.fixture
def club(client):
    return create_club(register_user(client, displayName="Alex"))


@pytest.fixture
def member(club):
    return club.add_member()


@pytest.fixture
def push_gateway():
    with run_server(PushGateway()) as server:
        yield server
