"""The interface between the outbox and a push gateway."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol

# The sender handles this many devices with one request, so a failure reaches none of them.
MAX_DEVICES_PER_REQUEST = 100


@dataclass(frozen=True)
class PushTarget:
    token: str
    platform: str


@dataclass(frozen=True)
class PushNotification:
    title: str
    body: str
    data: Mapping[str, str]
    # iOS groups the notifications of one thread.
    thread_id: str
    # A phone replaces a displayed notification that has the same id, so a retry shows no duplicate.
    collapse_id: str


class PushError(Exception):
    """The gateway did not accept a request. The message holds no token and no credentials."""


class PushSender(Protocol):
    def send_notification(
        self, notification: PushNotification, targets: Sequence[PushTarget]
    ) -> None: ...


class NullPushSender:
    """Drops notifications, on a server that has no gateway."""

    def send_notification(
        self, notification: PushNotification, targets: Sequence[PushTarget]
    ) -> None:
        pass
