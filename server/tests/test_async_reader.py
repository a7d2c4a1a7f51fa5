import asyncio

import pytest
from psycopg import OperationalError
from sqlalchemy import Integer, bindparam, func, make_url, select

from rostrum.core.async_reader import AsyncReader
from tests.support.database import terminate_backend

pytestmark = pytest.mark.anyio

ECHO_QUERY = select(bindparam("value", type_=Integer))
PROCESS_ID_QUERY = select(func.pg_backend_pid())


@pytest.fixture
async def reader(settings):
    reader = AsyncReader(make_url(settings.database_url))
    yield reader
    await reader.close()


async def test_concurrent_queries_get_their_own_rows(reader):
    queries = [reader.fetch_rows(ECHO_QUERY, {"value": value}) for value in (1, 2, 3)]

    assert await asyncio.gather(*queries) == [[(1,)], [(2,)], [(3,)]]


async def test_concurrent_queries_share_one_connection(reader):
    queries = [reader.fetch_rows(PROCESS_ID_QUERY, {}) for _ in range(2)]

    first_rows, second_rows = await asyncio.gather(*queries)

    assert first_rows == second_rows


async def test_query_succeeds_after_the_connection_was_terminated(reader, session):
    [(process_id,)] = await reader.fetch_rows(PROCESS_ID_QUERY, {})
    terminate_backend(session, process_id)

    assert await reader.fetch_rows(ECHO_QUERY, {"value": 1}) == [(1,)]


async def test_query_fails_without_a_database(settings):
    reader = AsyncReader(make_url(settings.database_url).set(database="rostrum_missing"))

    with pytest.raises(OperationalError):
        await reader.fetch_rows(ECHO_QUERY, {"value": 1})
