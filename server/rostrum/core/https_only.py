"""Refuses unencrypted requests and sends HSTS.

A redirect would let a misconfigured client keep sending its tokens in cleartext first.
"""

from starlette import status
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from rostrum.core.error_handlers import build_error_response

HSTS_POLICY = "max-age=63072000; includeSubDomains"
# A load balancer probes the process directly, without TLS.
HEALTH_PATH = "/health"


class HttpsOnlyMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_hsts(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Strict-Transport-Security"] = HSTS_POLICY
            await send(message)

        scheme = scope.get("scheme")
        if scheme == "http" and scope["path"] != HEALTH_PATH:
            response = build_error_response(403, "https_required", "scheme must be https, got http")
            await response(scope, receive, send)
        elif scheme == "ws":
            await WebSocketClose(status.WS_1008_POLICY_VIOLATION)(scope, receive, send)
        else:
            await self.app(scope, receive, send_with_hsts if scheme == "https" else send)
