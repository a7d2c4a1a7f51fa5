from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from rostrum.core.clock import get_current_time
from rostrum.models.notifications import OutboxEntry
from rostrum.notifications import outbox
from rostrum.notifications.gorush import GorushPushSender
from rostrum.worker import build_push_sender
from tests.support.accounts import log_out
from tests.support.api_user import log_in_second_device
from tests.support.clubs import leave_club
from tests.support.devices import register_device
from tests.support.factories import build_record
from tests.support.files import upload_photo
from tests.support.responses import get_error


@pytest.fixture
def run_outbox(session, push_gateway, monkeypatch):
    sender = GorushPushSender(
        gateway_url=f"http://{push_gateway.address}", ios_bundle_id="app.test"
    )

    def run_outbox(*, elapsed_seconds=0):
        now = get_current_time() + timedelta(seconds=elapsed_seconds)
        monkeypatch.setattr(outbox, "get_current_time", lambda: now)
        outbox.send_due_notifications(session, push_sender=sender)

    return run_outbox


@pytest.fixture
def member_token(member):
    return register_device(member)


def test_ios_notification_has_the_gorush_format(club, member_token, push_gateway, run_outbox):
    message = club.insert_record("messages", text="Track is dry")

    run_outbox()

    assert push_gateway.notifications == [
        {
            "tokens": [member_token],
            "platform": 1,
            "title": "Dirt Dogs",
            "message": "Alex: Track is dry",
            "topic": "app.test",
            "sound": "default",
            "thread-id": club.id,
            "collapse_id": message["id"],
            "data": {"body": {"type": "message", "clubId": club.id, "messageId": message["id"]}},
        }
    ]


def test_android_notification_has_the_gorush_format(club, member, push_gateway, run_outbox):
    token = register_device(member, "android")
    message = club.insert_record("messages", text="Track is dry")

    run_outbox()

    assert push_gateway.notifications == [
        {
            "tokens": [token],
            "platform": 2,
            "title": "Dirt Dogs",
            "message": "Alex: Track is dry",
            "data": {"type": "message", "clubId": club.id, "messageId": message["id"]},
            "android": {
                "priority": "high",
                "notification": {"channel_id": "chat", "tag": message["id"]},
            },
        }
    ]


@pytest.mark.usefixtures("member_token")
def test_photo_without_text_is_described(club, push_gateway, run_outbox):
    club.insert_record("messages", text=None, photoPath=upload_photo(club.admin, clubId=club.id))

    run_outbox()

    assert push_gateway.notifications[0]["message"] == "Alex: Sent a photo"


@pytest.mark.usefixtures("member_token")
def test_long_text_is_truncated(club, push_gateway, run_outbox):
    club.insert_record("messages", text="🏁" * 5000)

    run_outbox()

    assert push_gateway.notifications[0]["message"] == f"Alex: {'🏁' * 200}…"


def test_author_who_left_is_a_former_member(club, member, push_gateway, run_outbox):
    register_device(club.admin)
    member.insert_record("messages", clubId=club.id, text="Goodbye")
    leave_club(member, club)

    run_outbox()

    assert push_gateway.notifications[0]["message"] == "Former member: Goodbye"


def test_author_and_non_members_get_nothing(club, user, member_token, push_gateway, run_outbox):
    register_device(club.admin)
    register_device(user)
    club.insert_record("messages")

    run_outbox()

    assert push_gateway.list_tokens() == [member_token]


@pytest.mark.usefixtures("member_token")
def test_member_with_chat_notifications_off_gets_nothing(club, member, push_gateway, run_outbox):
    member.push_change("users", "update", {"id": member.id, "chatNotifications": False})
    club.insert_record("messages")

    run_outbox()

    assert push_gateway.notifications == []


@pytest.mark.usefixtures("member_token")
def test_member_removed_before_the_delivery_gets_nothing(club, member, push_gateway, run_outbox):
    club.insert_record("messages")
    club.remove_member(member)

    run_outbox()

    assert push_gateway.notifications == []


@pytest.mark.usefixtures("member_token")
def test_token_ends_with_its_auth_session(club, member, push_gateway, run_outbox):
    log_out(member)
    club.insert_record("messages")

    run_outbox()

    assert push_gateway.notifications == []


def test_token_moves_to_the_next_user_of_the_phone(
    club, user, member_token, push_gateway, run_outbox
):
    register_device(user, token=member_token)
    club.insert_record("messages")

    run_outbox()

    assert push_gateway.notifications == []


@pytest.mark.usefixtures("member_token")
def test_new_token_replaces_the_previous_one(club, member, push_gateway, run_outbox):
    new_token = register_device(member)
    club.insert_record("messages")

    run_outbox()

    assert push_gateway.list_tokens() == [new_token]


@pytest.mark.parametrize(
    "fields", [{"token": ""}, {"token": "a\x00"}, {"token": "a" * 2049}, {"platform": "web"}]
)
def test_invalid_device_is_refused(user, fields):
    response = user.send_request("POST", "/devices", {"token": "a", "platform": "ios", **fields})

    assert get_error(response) == (422, "invalid_value")


def test_repeated_insert_notifies_once(club, member_token, push_gateway, run_outbox):
    message = club.insert_record("messages")
    run_outbox()
    club.admin.push_change("messages", "insert", message)

    run_outbox()

    assert push_gateway.list_tokens() == [member_token]


def test_update_does_not_notify_again(club, member_token, push_gateway, run_outbox):
    message = club.insert_record("messages")
    payload = {"id": message["id"], "clubId": club.id, "photoPath": None}
    club.admin.push_change("messages", "update", payload)

    run_outbox()

    assert push_gateway.list_tokens() == [member_token]


def test_rejected_message_is_not_queued(session, club, user):
    user.push_change("messages", "insert", build_record("messages", clubId=club.id))

    assert session.scalar(select(OutboxEntry)) is None


@pytest.mark.usefixtures("member_token")
def test_message_deleted_before_the_delivery_is_not_sent(club, push_gateway, run_outbox):
    club.admin.push_change("messages", "delete", club.insert_record("messages"))

    run_outbox()

    assert push_gateway.notifications == []


@pytest.mark.parametrize("status", [400, 503, None])
def test_failed_request_is_retried(club, member_token, push_gateway, run_outbox, status):
    push_gateway.next_statuses = [status]
    club.insert_record("messages")
    run_outbox()

    run_outbox(elapsed_seconds=10)

    assert push_gateway.list_tokens() == [member_token]


@pytest.mark.usefixtures("member_token")
def test_retry_delay_doubles(session, club, push_gateway, run_outbox):
    push_gateway.next_statuses = [503] * 3
    club.insert_record("messages")
    delays = []

    for hour in range(3):
        run_outbox(elapsed_seconds=hour * 3600)
        next_attempt_at = session.scalar(select(OutboxEntry.next_attempt_at))
        delays.append((next_attempt_at - outbox.get_current_time()).total_seconds())

    assert delays == [10, 20, 40]


@pytest.mark.usefixtures("member_token")
@pytest.mark.parametrize(("failure_count", "expected_count"), [(9, 1), (10, 0)])
def test_notification_is_dropped_after_ten_failures(
    club, push_gateway, run_outbox, failure_count, expected_count
):
    push_gateway.next_statuses = [503] * failure_count
    club.insert_record("messages")

    for day in range(11):
        run_outbox(elapsed_seconds=day * 86_400)

    assert len(push_gateway.notifications) == expected_count


def test_retry_resumes_after_the_first_hundred_devices(club, member, push_gateway, run_outbox):
    tokens = [register_device(log_in_second_device(member)) for _ in range(101)]
    push_gateway.next_statuses = [200, 503]
    club.insert_record("messages")
    run_outbox()

    run_outbox(elapsed_seconds=10)

    assert sorted(push_gateway.list_tokens()) == sorted(tokens)


@pytest.mark.usefixtures("member_token")
def test_entry_claimed_by_another_worker_is_skipped(session, club, push_gateway, run_outbox):
    club.insert_record("messages")

    with Session(session.bind) as other_session:
        other_session.execute(select(OutboxEntry).with_for_update())
        run_outbox()

    assert push_gateway.notifications == []


@pytest.mark.usefixtures("member_token")
def test_outbox_is_emptied_without_a_gateway(session, settings, club):
    club.insert_record("messages")
    sender = build_push_sender(settings.model_copy(update={"push_gateway_url": None}))

    outbox.send_due_notifications(session, push_sender=sender)

    assert session.scalar(select(OutboxEntry)) is None


def test_failure_is_logged_without_the_token(club, member_token, push_gateway, run_outbox, caplog):
    push_gateway.next_statuses = [503]
    club.insert_record("messages")

    run_outbox()

    assert "status 503" in caplog.text
    assert member_token not in caplog.text
