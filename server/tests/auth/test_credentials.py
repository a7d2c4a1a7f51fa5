import json

import bcrypt
import pytest

from rostrum.auth import credentials
from tests.support.accounts import log_in
from tests.support.api_user import PASSWORD, build_registration
from tests.support.responses import get_error


@pytest.mark.parametrize(
    "path",
    [
        "/auth/register",
        "/auth/login",
        "/auth/password-reset/confirm",
        "/account/password",
        "/account/deletion",
    ],
)
def test_bcrypt_runs_without_a_pooled_connection(client, user, monkeypatch, path):
    connection_counts = set()

    def record_connection_count(function):
        def call_function(*arguments):
            connection_counts.add(client.app.state.engine.pool.checkedout())
            return function(*arguments)

        return call_function

    monkeypatch.setattr(bcrypt, "hashpw", record_connection_count(bcrypt.hashpw))
    monkeypatch.setattr(bcrypt, "checkpw", record_connection_count(bcrypt.checkpw))
    body = build_registration(email=user.email, code="12345678", newPassword=PASSWORD)

    user.send_request("POST", path, body)

    assert connection_counts == {0}


def test_login_fails_when_the_password_changes_during_the_check(client, session, user, monkeypatch):
    def verify_during_password_change(*_):
        credentials.replace_password(session, user_id=user.id, password_hash="another hash")
        session.commit()
        return True

    monkeypatch.setattr(credentials, "verify_password", verify_during_password_change)

    assert get_error(log_in(client, user.email)) == (401, "invalid_credentials")


@pytest.mark.parametrize("path", ["/auth/register", "/auth/login"])
def test_password_with_a_lone_surrogate_is_refused(client, path):
    content = json.dumps(build_registration(password="password\ud800"))

    response = client.post(path, content=content, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_value")


def test_password_is_not_truncated_at_a_nul(client, user):
    assert log_in(client, user.email, f"{PASSWORD}\x00suffix").status_code == 401
