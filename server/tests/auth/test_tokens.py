from datetime import timedelta

from rostrum.auth.tokens import TOKEN_LIFETIMES
from tests.support.accounts import log_out, refresh_tokens
from tests.support.api_user import log_in_second_device, register_user


def test_request_without_a_token_is_refused_before_its_body_is_parsed(client):
    assert client.post("/sync/push", content="not json").status_code == 401


def test_refresh_token_is_not_an_access_token(client, user):
    response = client.get("/sync/pull", headers={"Authorization": f"Bearer {user.refresh_token}"})

    assert response.json()["code"] == "invalid_token"


def test_expired_access_token_is_refused(client, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(seconds=-1))
    user = register_user(client)

    assert client.get("/sync/pull", headers=user.auth_headers).json()["code"] == "token_expired"


def test_refresh_can_be_repeated_until_the_successor_is_used(client, user):
    refresh_tokens(client, user.refresh_token)

    assert refresh_tokens(client, user.refresh_token).status_code == 200


def test_reuse_of_an_older_refresh_token_revokes_the_session(client, user):
    second_token = refresh_tokens(client, user.refresh_token).json()["refreshToken"]
    third_token = refresh_tokens(client, second_token).json()["refreshToken"]

    refresh_tokens(client, user.refresh_token)

    assert refresh_tokens(client, third_token).json()["code"] == "session_revoked"


def test_logout_invalidates_the_access_token(client, user):
    log_out(user)

    assert client.get("/sync/pull", headers=user.auth_headers).json()["code"] == "session_revoked"


def test_logout_keeps_other_devices_signed_in(client, user):
    second_device = log_in_second_device(user)

    log_out(user)

    assert client.get("/sync/pull", headers=second_device.auth_headers).status_code == 200
