"""Sends notifications to the operator's gateway, in the `POST /api/push` format of Gorush."""

from collections.abc import Sequence
from typing import Any

import httpx2

from rostrum.notifications.sender import PushError, PushNotification, PushTarget

IOS_PLATFORM = 1
ANDROID_PLATFORM = 2
ANDROID_CHANNEL_ID = "chat"
REQUEST_TIMEOUT_SECONDS = 10


def build_ios_fields(notification: PushNotification, bundle_id: str) -> dict[str, Any]:
    return {
        "platform": IOS_PLATFORM,
        "topic": bundle_id,
        "sound": "default",
        "thread-id": notification.thread_id,
        "collapse_id": notification.collapse_id,
        # expo-notifications reads the data of an iOS notification from `body`.
        "data": {"body": notification.data},
    }


def build_android_fields(notification: PushNotification) -> dict[str, Any]:
    return {
        "platform": ANDROID_PLATFORM,
        "data": notification.data,
        "android": {
            "priority": "high",
            "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": notification.collapse_id},
        },
    }


class GorushPushSender:
    def __init__(self, *, gateway_url: str, ios_bundle_id: str) -> None:
        self._client = httpx2.Client(base_url=gateway_url, timeout=REQUEST_TIMEOUT_SECONDS)
        self._ios_bundle_id = ios_bundle_id

    def send_notification(
        self, notification: PushNotification, targets: Sequence[PushTarget]
    ) -> None:
        text_fields = {"title": notification.title, "message": notification.body}
        fields_by_platform = {
            "ios": build_ios_fields(notification, self._ios_bundle_id),
            "android": build_android_fields(notification),
        }
        notifications = [
            {"tokens": [target.token], **text_fields, **fields_by_platform[target.platform]}
            for target in targets
        ]
        try:
            response = self._client.post("/api/push", json={"notifications": notifications})
        except httpx2.HTTPError as error:
            raise PushError(f"gateway request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise PushError(f"gateway answered with status {response.status_code}")
