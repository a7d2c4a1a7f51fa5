from ipaddress import ip_network

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import select

from dev_server.app import create_development_app
from rostrum.main import create_app
from rostrum.models.rate_limits import RateLimitAttempt
from tests.support.accounts import log_in, request_password_reset
from tests.support.responses import get_error

PROXY_ADDRESS = "192.0.2.10"
OTHER_ADDRESS = "198.51.100.7"


@pytest.fixture
def proxied_app(settings):
    return create_app(settings.model_copy(update={"trusted_proxies": [ip_network("192.0.2.0/24")]}))


def test_plain_http_is_refused(client, user):
    response = client.get("http://testserver/sync/pull", headers=user.auth_headers)

    assert get_error(response) == (403, "https_required")


def test_health_is_served_over_plain_http(client):
    assert client.get("http://testserver/health").status_code == 200


def test_plain_websocket_is_refused(client):
    with pytest.raises(WebSocketDisconnect), client.websocket_connect("ws://testserver/live"):
        pass


@pytest.mark.parametrize("path", ["/health", "/sync/pull", "/unknown"])
def test_https_response_has_hsts(client, path):
    policy = client.get(path).headers["strict-transport-security"]

    assert policy == "max-age=63072000; includeSubDomains"


def test_https_response_forbids_caching(client):
    assert client.get("/sync/pull").headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    ("peer_address", "expected_status"), [(PROXY_ADDRESS, 200), (OTHER_ADDRESS, 403)]
)
def test_scheme_is_taken_from_trusted_proxies_only(
    proxied_app, user, peer_address, expected_status
):
    headers = {"X-Forwarded-Proto": "https"}

    with TestClient(proxied_app, client=(peer_address, 0), headers=headers) as client:
        assert log_in(client, user.email).status_code == expected_status


@pytest.mark.parametrize(
    ("peer_address", "expected_address"),
    [(PROXY_ADDRESS, "203.0.113.2"), (OTHER_ADDRESS, OTHER_ADDRESS)],
)
def test_client_address_is_taken_from_trusted_proxies_only(
    proxied_app, session, user, peer_address, expected_address
):
    # The client chose the first address, and the proxy appended the second.
    headers = {"X-Forwarded-For": "203.0.113.1, 203.0.113.2"}

    with TestClient(
        proxied_app, "https://testserver", client=(peer_address, 0), headers=headers
    ) as client:
        log_in(client, user.email, "incorrect")

    assert session.scalars(select(RateLimitAttempt.client_network)).all() == [expected_address]


def test_development_app_serves_its_mail_over_plain_http(settings, user):
    with TestClient(create_development_app(settings, preview_directory=None)) as client:
        request_password_reset(client, user.email)

        (mail,) = client.get("/dev/mail", params={"to": user.email}).json()

    assert mail["subject"] == "Reset your Rostrum password"
