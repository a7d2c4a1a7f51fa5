"""Stand-ins for the SMTP server and the push gateway."""

import json
from collections.abc import Sequence
from hashlib import sha256
from pathlib import Path

from rostrum.core.mail import Mail
from rostrum.core.settings import Settings
from rostrum.notifications.sender import PushNotification, PushTarget


class RecordingMailSender:
    """Prints each mail, and stores it in a file so that every process can list it."""

    def __init__(self, settings: Settings) -> None:
        self._mail_directory = settings.file_directory / "mail"
        self._mail_directory.mkdir(parents=True, exist_ok=True)

    def send_mail(self, mail: Mail) -> None:
        with self._get_mailbox_path(mail.recipient).open("a") as mailbox:
            mailbox.write(json.dumps({"subject": mail.subject, "body": mail.body}) + "\n")
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}")

    def list_mails(self, recipient: str) -> list[dict[str, str]]:
        """Return the mails to `recipient`, oldest first."""
        path = self._get_mailbox_path(recipient)
        return [json.loads(line) for line in path.read_text().splitlines()] if path.exists() else []

    def _get_mailbox_path(self, recipient: str) -> Path:
        return self._mail_directory / f"{sha256(recipient.lower().encode()).hexdigest()}.jsonl"


class PrintingPushSender:
    def send_notification(
        self, notification: PushNotification, targets: Sequence[PushTarget]
    ) -> None:
        print(f"Push to {len(targets)} device(s): {notification.title}: {notification.body}")
