from datetime import timedelta

import pytest

from rostrum.auth.tokens import TOKEN_LIFETIMES
from tests.support.accounts import log_out
from tests.support.api_user import log_in_second_device, register_user
from tests.support.live import LIVE_URL, open_live_socket


def test_push_notifies_another_device(user):
    with open_live_socket(log_in_second_device(user)) as socket:
        user.insert_record("cars")

        assert socket.receive_json() == {"type": "change"}


def test_logout_closes_the_socket(user):
    with open_live_socket(user) as socket:
        log_out(user)

        assert socket.receive()["type"] == "websocket.close"


def test_push_does_not_notify_another_user(user, other_user):
    with open_live_socket(user) as socket:
        other_user.insert_record("cars")
        # Events arrive in order, so a change event would precede the close frame.
        log_out(user)

        assert "text" not in socket.receive()


def test_socket_closes_when_its_token_expires(client, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(seconds=3))

    with open_live_socket(register_user(client)) as socket:
        assert socket.receive()["type"] == "websocket.close"


@pytest.mark.parametrize("message", ['{"type": "auth", "accessToken": "invalid"}', "not json"])
def test_socket_without_valid_authentication_is_closed(client, message):
    with client.websocket_connect(LIVE_URL) as socket:
        socket.send_text(message)

        assert socket.receive()["code"] == 1008
