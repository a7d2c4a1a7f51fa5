"""Refuses unencrypted requests and adds the security headers.

A redirect would let a misconfigured client keep sending its tokens in cleartext first.
"""

from starlette import status
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from rostrum.core.error_handlers import build_error_response

SECURITY_HEADERS = {
    "Strict-Transport-Security": "max-age=63072000; includeSubDomains",
    # A phone's HTTP cache would keep records on disk after a sign-out.
    "Cache-Control": "no-store",
}
# A load balancer probes the process directly, without TLS.
HEALTH_PATH = "/health"


class HttpsOnlyMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        scheme = scope.get("scheme")
        if scheme == "http" and scope["path"] != HEALTH_PATH:
            response = build_error_response(403, "https_required", "scheme must be https, got http")
            await response(scope, receive, send)
        elif scheme == "ws":
            await WebSocketClose(status.WS_1008_POLICY_VIOLATION)(scope, receive, send)
        else:
            await self.app(scope, receive, send_with_headers if scheme == "https" else send)
