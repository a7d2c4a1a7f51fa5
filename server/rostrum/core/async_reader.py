"""Short database reads on the event loop, which need no thread and no pooled connection."""

import asyncio
import socket
from contextlib import suppress
from typing import Any

from psycopg import AsyncConnection, OperationalError
from psycopg.rows import TupleRow
from sqlalchemy import URL

from rostrum.core.database import (
    INDEX_LOOKUP_SETTINGS,
    SET_CONFIG_STATEMENT,
    Query,
    compile_statement,
    open_async_connection,
)

QUERY_TIMEOUT_SECONDS = 5


def abort_connection(connection: AsyncConnection) -> None:
    """Fail the running query. Cancelling its task would wait for an answer from the server."""
    with suppress(OSError), socket.socket(fileno=socket.dup(connection.fileno())) as duplicate:
        duplicate.shutdown(socket.SHUT_RDWR)


async def run_query(
    connection: AsyncConnection, query: Query, parameters: dict[str, Any]
) -> list[TupleRow]:
    loop = asyncio.get_running_loop()
    timer = loop.call_later(QUERY_TIMEOUT_SECONDS, abort_connection, connection)
    try:
        cursor = await connection.execute(compile_statement(query), parameters)
        return await cursor.fetchall()
    finally:
        timer.cancel()


class AsyncReader:
    """Runs one query at a time on a connection of its own."""

    def __init__(self, database_url: URL) -> None:
        self._database_url = database_url
        self._connection: AsyncConnection | None = None
        self._lock = asyncio.Lock()

    async def fetch_rows(self, query: Query, parameters: dict[str, Any]) -> list[TupleRow]:
        async with self._lock:
            if self._connection:
                # The connection can have been closed or have stalled since the last query.
                with suppress(OperationalError):
                    return await run_query(self._connection, query, parameters)
            await self.close()
            self._connection = await open_async_connection(self._database_url)
            for setting in INDEX_LOOKUP_SETTINGS.items():
                await self._connection.execute(SET_CONFIG_STATEMENT, setting)
            return await run_query(self._connection, query, parameters)

    async def close(self) -> None:
        if self._connection:
            await self._connection.close()
