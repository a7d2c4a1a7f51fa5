import asyncio

import pytest
from psycopg import OperationalError
from sqlalchemy import Integer, bindparam, func, make_url, select

from rostrum.core import async_reader
from rostrum.core.async_reader import AsyncReader
from tests.support.database import terminate_backend

pytestmark = pytest.mark.anyio

ECHO_QUERY = select(bindparam("value", type_=Integer))
PROCESS_ID_QUERY = select(func.pg_backend_pid())
SETTING_QUERY = select(func.current_setting(bindparam("name")))
STALLING_QUERY = select(func.pg_sleep(bindparam("seconds"))).where(
    func.pg_backend_pid() == bindparam("process_id")
)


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


async def test_query_is_repeated_on_a_new_connection_after_a_timeout(reader, monkeypatch):
    [(process_id,)] = await reader.fetch_rows(PROCESS_ID_QUERY, {})
    monkeypatch.setattr(async_reader, "QUERY_TIMEOUT_SECONDS", 1)

    assert await reader.fetch_rows(STALLING_QUERY, {"process_id": process_id, "seconds": 10}) == []


async def test_url_option_can_contain_a_space(settings):
    url = make_url(settings.database_url).update_query_dict({"options": "-c work_mem=7MB"})
    reader = AsyncReader(url)

    rows = await reader.fetch_rows(SETTING_QUERY, {"name": "work_mem"})
    await reader.close()

    assert rows == [("7MB",)]


async def test_query_fails_without_a_database(settings):
    reader = AsyncReader(make_url(settings.database_url).set(database="rostrum_missing"))

    with pytest.raises(OperationalError):
        await reader.fetch_rows(ECHO_QUERY, {"value": 1})
