"""The `/live` socket. Its events carry no data; they tell the client to pull."""

import asyncio
from contextlib import suppress
from typing import Literal

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from rostrum.auth.dependencies import verify_access_token
from rostrum.auth.schemas import Secret
from rostrum.auth.tokens import decode_token
from rostrum.core.clock import get_current_time
from rostrum.core.dependencies import AppSettings
from rostrum.core.errors import AuthenticationError
from rostrum.core.schemas import ApiSchema
from rostrum.core.settings import Settings
from rostrum.live.broker import EventBroker, Subscription

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter()


class AuthMessage(ApiSchema):
    type: Literal["auth"]
    access_token: Secret


async def send_change_events(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while await subscription.changed.wait():
            subscription.changed.clear()
            await websocket.send_json({"type": "change"})


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_socket(websocket: WebSocket, settings: Settings) -> None:
    """Return when the client disconnects, its token expires or its auth session is revoked."""
    broker: EventBroker = websocket.app.state.broker
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        message = await websocket.receive()
        await broker.listening.wait()
    token = AuthMessage.model_validate_json(message.get("text") or "").access_token
    claims = decode_token(token, "access", settings.secret_key)

    # Subscribe before the database check, so that no revocation can fall between the two.
    with broker.subscribe(
        user_id=claims.user_id, auth_session_id=claims.auth_session_id
    ) as subscription:
        await verify_access_token(websocket, token)
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(send_change_events(websocket, subscription)),
            asyncio.create_task(wait_for_disconnect(websocket)),
            asyncio.create_task(subscription.closed.wait()),
        ]
        remaining_seconds = (claims.expires_at - get_current_time()).total_seconds()
        try:
            await asyncio.wait(tasks, timeout=remaining_seconds, return_when="FIRST_COMPLETED")
        finally:
            for task in tasks:
                task.cancel()


@router.websocket("/live")
async def stream_events(websocket: WebSocket, settings: AppSettings) -> None:
    await websocket.accept()
    close_code = status.WS_1000_NORMAL_CLOSURE
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket, settings)
        except (AuthenticationError, ValidationError, TimeoutError):
            close_code = status.WS_1008_POLICY_VIOLATION
        if websocket.client_state is WebSocketState.CONNECTED:
            await websocket.close(close_code)
