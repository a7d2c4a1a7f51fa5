"""`python -m rostrum.worker`, with its real senders."""

from functools import partial

import pytest
from sqlalchemy import select

from rostrum.models.notifications import OutboxEntry
from tests.support.accounts import request_deletion
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.devices import register_device
from tests.support.files import has_content, upload_photo
from tests.support.processes import build_environment, start_module


@pytest.fixture
def start_worker(settings, smtp_server, push_gateway, tmp_path):
    environment = build_environment(
        settings,
        SMTP_URL=f"smtp://{smtp_server.address}",
        PUSH_GATEWAY_URL=f"http://{push_gateway.address}",
    )
    return partial(
        start_module, ["rostrum.worker"], environment=environment, log_path=tmp_path / "worker.log"
    )


def test_worker_purges_a_deleted_account(settings, user, smtp_server, start_worker):
    path = upload_photo(user)
    request_deletion(user)

    with start_worker():
        wait_until(lambda: not has_content(settings, path))

    (message,) = smtp_server.list_messages(user.email)
    assert message["Subject"] == "Your Rostrum account is deleted"


def test_two_workers_push_each_message_once(session, club, member, push_gateway, start_worker):
    register_device(member)
    for _ in range(50):
        club.insert_record("messages")

    with start_worker(), start_worker():
        wait_until(lambda: session.scalar(select(OutboxEntry.id)) is None)

    assert len(push_gateway.notifications) == 50


def test_worker_exits_cleanly_on_sigterm(session, club, start_worker):
    club.insert_record("messages")

    with start_worker() as process:
        wait_until(lambda: session.scalar(select(OutboxEntry.id)) is None)
        process.terminate()

        assert process.wait(TIMEOUT_SECONDS) == 0
