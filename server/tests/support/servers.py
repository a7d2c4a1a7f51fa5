"""An SMTP server and a push gateway on loopback, which record what they receive."""

import json
from base64 import b64decode
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from http.server import BaseHTTPRequestHandler
from socketserver import StreamRequestHandler, ThreadingTCPServer
from ssl import SSLSocket
from threading import Thread


class LoopbackServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.address = f"127.0.0.1:{self.server_address[1]}"


@contextmanager
def run_server(server):
    with server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()


@dataclass
class SmtpDelivery:
    recipient: str
    credentials: list[str] | None
    is_encrypted: bool
    message: EmailMessage


class SmtpHandler(StreamRequestHandler):
    """Implements mail submission (RFC 5321) with STARTTLS and AUTH PLAIN."""

    recipient = None
    credentials = None

    def handle(self):
        # A client that does not trust the certificate aborts the handshake.
        with suppress(OSError):
            self.serve_connection()

    def serve_connection(self):
        if self.server.has_implicit_tls:
            self.start_tls()
        self.send_reply("220 localhost ESMTP")
        while line := self.rfile.readline().decode().strip():
            command, _, argument = line.partition(" ")
            self.handle_command(command.upper(), argument)

    def handle_command(self, command, argument):
        match command:
            case "EHLO":
                self.send_reply("250-localhost\r\n250-STARTTLS\r\n250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                self.credentials = b64decode(argument.split()[1]).decode().split("\0")[1:]
                self.send_reply("235 Authenticated")
            case "MAIL":
                self.send_reply("250 OK")
            case "RCPT":
                self.recipient = argument.partition(":")[2].strip("<>")
                self.send_reply(f"{self.server.recipient_status} {self.recipient}")
            case "DATA":
                self.send_reply("354 End with <CRLF>.<CRLF>")
                self.receive_message()
                self.send_reply("250 OK")
            case "QUIT":
                self.send_reply("221 Closing")
            case _:
                self.send_reply("502 Not implemented")

    def receive_message(self):
        content = b"".join(iter(self.rfile.readline, b".\r\n"))
        message = message_from_bytes(content, policy=policy.default)
        is_encrypted = isinstance(self.request, SSLSocket)
        delivery = SmtpDelivery(self.recipient, self.credentials, is_encrypted, message)
        self.server.deliveries.append(delivery)

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(LoopbackServer):
    def __init__(self):
        super().__init__(SmtpHandler)
        self.deliveries = []
        self.recipient_status = 250
        self.tls_context = None
        self.has_implicit_tls = False

    def list_messages(self, recipient):
        return [item.message for item in self.deliveries if item.recipient == recipient]


class PushGatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status = self.server.next_statuses.pop(0) if self.server.next_statuses else 200
        if status is None:
            return
        if self.path != "/api/push" or not 1 <= len(body["notifications"]) <= 100:
            status = 400
        if status == 200:
            self.server.notifications += body["notifications"]
        self.send_response(status)
        self.end_headers()


class PushGateway(LoopbackServer):
    """A mock of Gorush's `POST /api/push`."""

    def __init__(self):
        super().__init__(PushGatewayHandler)
        self.notifications = []
        # The statuses of the next requests. None closes the connection without a response.
        self.next_statuses = []

    def list_tokens(self):
        return [token for item in self.notifications for token in item["tokens"]]
