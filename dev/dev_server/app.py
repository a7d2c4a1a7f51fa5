"""The production API, plus the stand-ins and what the browser preview needs."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.types import ASGIApp, Receive, Scope, Send

from dev_server.senders import RecordingMailSender
from rostrum.core.settings import Settings
from rostrum.main import create_app

SECURE_SCHEMES = {"http": "https", "websocket": "wss"}


class TlsProxyStandIn:
    """Reports each request as encrypted, as the TLS-terminating proxy of a deployment does."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] in SECURE_SCHEMES:
            scope = {**scope, "scheme": SECURE_SCHEMES[scope["type"]]}
        await self.app(scope, receive, send)


def create_development_app(settings: Settings, *, preview_directory: Path | None) -> FastAPI:
    mail_sender = RecordingMailSender(settings)
    app = create_app(settings, mail_sender=mail_sender)

    @app.get("/dev/mail")
    def list_mails(to: str) -> list[dict[str, str]]:
        return mail_sender.list_mails(to)

    app.add_middleware(TlsProxyStandIn)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    if preview_directory:
        app.mount("/", StaticFiles(directory=preview_directory, html=True))
    return app
