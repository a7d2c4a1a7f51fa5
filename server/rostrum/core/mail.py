"""Sends mail through the operator's SMTP server."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

from rostrum.core.settings import Settings

DEFAULT_PORTS = {"smtps": 465, "smtp+starttls": 587, "smtp": 25}
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Raises an error when `mail` cannot be built or is not accepted."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._url = settings.smtp_url
        self._from_address = settings.mail_from

    def send_mail(self, mail: Mail) -> None:
        with self._open_connection() as connection:
            if self._url.scheme == "smtp+starttls":
                connection.starttls(context=ssl.create_default_context())
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(self._build_message(mail), to_addrs=[mail.recipient])

    def _open_connection(self) -> smtplib.SMTP:
        host = str(self._url.host).strip("[]")
        port = self._url.port or DEFAULT_PORTS[self._url.scheme]
        if self._url.scheme == "smtps":
            # smtplib's default context does not verify certificates.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr((self._from_address.name, self._from_address.email))
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._from_address.email.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message


def send_mail_or_log(mail_sender: MailSender, mail: Mail) -> None:
    try:
        mail_sender.send_mail(mail)
    except Exception as error:
        # The text of an SMTP error can contain the recipient's address.
        logger.error("mail %r was not sent: %s", mail.subject, type(error).__name__)
