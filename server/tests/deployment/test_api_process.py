"""The production entry point under uvicorn, over TLS on loopback.

The tests use the asyncio WebSocket client, because the threaded one races on a TLS socket.
"""

import asyncio
import json
import re
import ssl
from contextlib import asynccontextmanager

import httpx2
import pytest
from websockets.asyncio.client import connect

from tests.support.accounts import log_in, parse_reset_code, request_password_reset
from tests.support.api_user import PASSWORD, log_in_second_device, register_user
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.devices import register_device
from tests.support.processes import build_environment, start_module

pytestmark = pytest.mark.anyio


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "api.log"


@pytest.fixture
def tls_context(certificate):
    return ssl.create_default_context(cafile=certificate.path)


@pytest.fixture
def tls_client(settings, certificate, tls_context, smtp_server, log_path):
    arguments = ["uvicorn", "--factory", "rostrum.main:create_app", "--port", "0"]
    arguments += ["--ssl-certfile", certificate.path, "--ssl-keyfile", certificate.key_path]
    environment = build_environment(settings, SMTP_URL=f"smtp://{smtp_server.address}")
    with start_module(arguments, environment=environment, log_path=log_path):
        base_url = wait_until(lambda: re.search(r"https://127.0.0.1:\d+", log_path.read_text()))[0]
        with httpx2.Client(
            base_url=base_url, verify=tls_context, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client:
            yield client


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


@asynccontextmanager
async def open_tls_socket(user, tls_context):
    url = user.client.base_url.copy_with(scheme="wss", path="/live")
    async with connect(str(url), ssl=tls_context, proxy=None) as socket:
        await socket.send(json.dumps({"type": "auth", "accessToken": user.access_token}))
        assert await receive_event(socket) == {"type": "ready"}
        yield socket


async def test_change_reaches_a_second_device_over_tls(tls_client, tls_context):
    user = register_user(tls_client)
    second_device = log_in_second_device(user)

    async with open_tls_socket(second_device, tls_context) as socket:
        user.insert_record("cars", name="Truggy")

        assert await receive_event(socket) == {"type": "change"}
        assert second_device.pull_records("cars")[0]["name"] == "Truggy"


async def test_log_holds_no_tokens_passwords_or_codes(
    tls_client, tls_context, smtp_server, log_path
):
    user = register_user(tls_client)
    log_in(tls_client, user.email, "a mistyped password")
    log_in(tls_client, "no-at-sign", PASSWORD)
    async with open_tls_socket(user, tls_context):
        device_token = register_device(user)
    tls_client.post("/auth/refresh", json={"refreshToken": user.refresh_token})
    request_password_reset(tls_client, user.email)
    (message,) = wait_until(lambda: smtp_server.list_messages(user.email))
    code = parse_reset_code(message.get_content())
    body = {"email": user.email, "code": code, "password": "a new password"}
    tls_client.post("/auth/password-reset/confirm", json=body).raise_for_status()

    wait_until(lambda: "/auth/password-reset/confirm" in log_path.read_text())

    secrets = [*body.values(), PASSWORD, "a mistyped password"]
    secrets += [user.access_token, user.refresh_token, device_token]
    assert [secret for secret in secrets if secret in log_path.read_text()] == []
