import ssl
from dataclasses import replace

import pytest

from rostrum.core.mail import Mail, SmtpMailSender, send_mail_or_log
from rostrum.core.settings import Settings

MAIL = Mail(recipient="sam@example.com", subject="Grüße", body="Größe: 1/8")


def build_sender(settings, smtp_url):
    return SmtpMailSender(Settings(**{**vars(settings), "smtp_url": smtp_url}))


@pytest.fixture(params=["smtps", "smtp+starttls"])
def tls_sender(request, settings, smtp_server, certificate):
    smtp_server.has_implicit_tls = request.param == "smtps"
    smtp_server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    smtp_server.tls_context.load_cert_chain(certificate.path, certificate.key_path)
    return build_sender(settings, f"{request.param}://me%40example.com:p%2Fw@{smtp_server.address}")


def test_mail_is_delivered(settings, smtp_server):
    build_sender(settings, f"smtp://{smtp_server.address}").send_mail(MAIL)

    (message,) = smtp_server.list_messages("sam@example.com")
    assert message["From"] == "Rostrum <rostrum@example.com>"
    assert (message["Subject"], message.get_content().strip()) == ("Grüße", "Größe: 1/8")


def test_credentials_are_sent_over_tls(tls_sender, smtp_server, certificate, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate.path))

    tls_sender.send_mail(MAIL)

    (delivery,) = smtp_server.deliveries
    assert (delivery.is_encrypted, delivery.credentials) == (True, ["me@example.com", "p/w"])


def test_untrusted_certificate_is_refused(tls_sender):
    with pytest.raises(ssl.SSLCertVerificationError):
        tls_sender.send_mail(MAIL)


def test_refusal_is_logged_without_the_address(settings, smtp_server, caplog):
    smtp_server.recipient_status = 550

    send_mail_or_log(build_sender(settings, f"smtp://{smtp_server.address}"), MAIL)

    assert caplog.messages == ["mail 'Grüße' was not sent: SMTPRecipientsRefused"]


def test_encoded_word_in_the_recipient_is_not_decoded(settings, smtp_server):
    mail = replace(MAIL, recipient="=?utf-8?q?robin?=@example.com")

    build_sender(settings, f"smtp://{smtp_server.address}").send_mail(mail)

    assert [delivery.recipient for delivery in smtp_server.deliveries] == [mail.recipient]


def test_mail_that_cannot_be_built_is_logged(settings, smtp_server, caplog):
    mail = replace(MAIL, subject="Line\nbreak")

    send_mail_or_log(build_sender(settings, f"smtp://{smtp_server.address}"), mail)

    assert caplog.messages == [r"mail 'Line\nbreak' was not sent: ValueError"]
