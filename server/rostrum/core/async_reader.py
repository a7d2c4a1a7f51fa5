"""Short database reads on the event loop, which need no thread and no pooled connection."""

import asyncio
from contextlib import suppress
from typing import Any

from psycopg import AsyncConnection, OperationalError
from psycopg.rows import TupleRow
from sqlalchemy import URL

from rostrum.core.database import Query, compile_statement, open_async_connection


async def run_query(
    connection: AsyncConnection, query: Query, parameters: dict[str, Any]
) -> list[TupleRow]:
    cursor = await connection.execute(compile_statement(query), parameters)
    return await cursor.fetchall()


class AsyncReader:
    """Runs one query at a time on a connection of its own."""

    def __init__(self, database_url: URL) -> None:
        self._database_url = database_url
        self._connection: AsyncConnection | None = None
        self._lock = asyncio.Lock()

    async def fetch_rows(self, query: Query, parameters: dict[str, Any]) -> list[TupleRow]:
        async with self._lock:
            if self._connection:
                # PostgreSQL can have closed the connection since the last query.
                with suppress(OperationalError):
                    return await run_query(self._connection, query, parameters)
            await self.close()
            self._connection = await open_async_connection(self._database_url)
            return await run_query(self._connection, query, parameters)

    async def close(self) -> None:
        if self._connection:
            await self._connection.close()
