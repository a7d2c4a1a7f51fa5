"""Routes PostgreSQL notifications from the process's one LISTEN connection to its sockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from sqlalchemy import URL

from rostrum.core.database import open_async_connection
from rostrum.live.events import RECORD_CHANGE_CHANNEL, REVOCATION_CHANNEL

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


@dataclass(eq=False)
class Subscription:
    user_id: str
    auth_session_id: str
    changed: asyncio.Event = field(default_factory=asyncio.Event)
    closed: asyncio.Event = field(default_factory=asyncio.Event)


class EventBroker:
    def __init__(self, database_url: URL) -> None:
        self._database_url = database_url
        self._subscriptions: set[Subscription] = set()
        self.listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        yield
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task

    @contextmanager
    def subscribe(self, *, user_id: UUID, auth_session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(str(user_id), str(auth_session_id))
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection failed: %s", error)
            # Events are lost while disconnected. A client pulls after it reconnects.
            self.listening.clear()
            for subscription in self._subscriptions:
                subscription.closed.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        async with await open_async_connection(self._database_url) as connection:
            await connection.execute(f"LISTEN {RECORD_CHANGE_CHANNEL}; LISTEN {REVOCATION_CHANNEL}")
            self.listening.set()
            async for channel, payload, _ in connection.notifies():
                for subscription in self._subscriptions:
                    if channel == RECORD_CHANGE_CHANNEL and payload == subscription.user_id:
                        subscription.changed.set()
                    elif channel == REVOCATION_CHANNEL and payload == subscription.auth_session_id:
                        subscription.closed.set()
