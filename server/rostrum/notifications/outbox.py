"""Sends the push notifications of new chat messages, at least once each."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from rostrum.core.clock import get_current_time
from rostrum.models.accounts import AuthSession, User
from rostrum.models.clubs import Club, Membership, Message
from rostrum.models.notifications import Device, OutboxEntry
from rostrum.notifications.sender import (
    MAX_DEVICES_PER_REQUEST,
    PushError,
    PushNotification,
    PushSender,
    PushTarget,
)

MAX_FAILURE_COUNT = 10
FIRST_RETRY_DELAY = timedelta(seconds=10)
# Keeps the payload under the platforms' 4 KB, also with characters of 4 bytes.
MAX_PREVIEW_LENGTH = 200

logger = logging.getLogger(__name__)


def build_notification(
    message: Message, *, club_name: str, author_name: str | None
) -> PushNotification:
    preview = message.text or "Sent a photo"
    if len(preview) > MAX_PREVIEW_LENGTH:
        preview = f"{preview[:MAX_PREVIEW_LENGTH]}…"
    return PushNotification(
        title=club_name,
        body=f"{author_name or 'Former member'}: {preview}",
        data={"type": "message", "clubId": str(message.club_id), "messageId": str(message.id)},
        thread_id=str(message.club_id),
        collapse_id=str(message.id),
    )


def list_next_targets(session: Session, message: Message, *, after_token: str) -> list[PushTarget]:
    query = (
        select(Device.token, Device.platform)
        .join(AuthSession, AuthSession.id == Device.auth_session_id)
        .join(User, User.id == AuthSession.user_id)
        .join(Membership, Membership.user_id == User.id)
        .where(
            Membership.club_id == message.club_id,
            User.id != message.author_id,
            User.chat_notifications,
            Device.token > after_token,
        )
        .order_by(Device.token)
        .limit(MAX_DEVICES_PER_REQUEST)
    )
    return [PushTarget(token, platform) for token, platform in session.execute(query)]


def send_entry(session: Session, entry: OutboxEntry, push_sender: PushSender) -> None:
    is_author = (Membership.club_id == Message.club_id) & (Membership.user_id == Message.author_id)
    query = (
        select(Message, Club.name, Membership.display_name)
        .join(Club, Club.id == Message.club_id)
        .outerjoin(Membership, is_author)
        .where(Message.id == entry.message_id)
    )
    row = session.execute(query).one_or_none()
    if row is None:
        return
    message, club_name, author_name = row
    notification = build_notification(message, club_name=club_name, author_name=author_name)
    while targets := list_next_targets(session, message, after_token=entry.last_sent_token):
        push_sender.send_notification(notification, targets)
        entry.last_sent_token = targets[-1].token


def schedule_retry(session: Session, entry: OutboxEntry) -> None:
    entry.next_attempt_at = get_current_time() + FIRST_RETRY_DELAY * 2**entry.failure_count
    entry.failure_count += 1
    if entry.failure_count >= MAX_FAILURE_COUNT:
        logger.error("push of message %s is dropped", entry.message_id)
        session.delete(entry)


def send_due_notifications(session: Session, *, push_sender: PushSender) -> None:
    claim = (
        select(OutboxEntry)
        .where(OutboxEntry.next_attempt_at <= get_current_time())
        .order_by(OutboxEntry.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while entry := session.scalar(claim):
        try:
            send_entry(session, entry, push_sender)
        except PushError as error:
            logger.warning("push of message %s failed: %s", entry.message_id, error)
            schedule_retry(session, entry)
        else:
            session.delete(entry)
        session.commit()
