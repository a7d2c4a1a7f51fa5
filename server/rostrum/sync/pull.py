"""Builds one page of changes.

PostgreSQL serializes the records, and this module only joins the fragments: creating Python
objects for the rows would take several times as long.
"""

from collections import defaultdict
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Table, bindparam, func, select
from sqlalchemy.orm import Session

from rostrum.core.clock import get_current_time
from rostrum.models.base import Model
from rostrum.sync.cursor import Cursor, decode_cursor, encode_cursor
from rostrum.sync.record_json import build_json_object, build_record_json
from rostrum.sync.schemas import PullMetadata
from rostrum.sync.scopes import (
    SCOPE_VERSIONS_QUERY,
    get_data_epoch,
    get_readable_scope_ids,
    parse_scope_id,
)
from rostrum.sync.tables import SYNCED_TABLES

VERSIONS_PER_PAGE = 5000
DELETIONS_KEY = "deletions"


def aggregate_page_rows(sql_table: Table, row_json: ColumnElement[str]) -> ColumnElement[Any]:
    """Return a subquery that yields the page's rows as comma-separated JSON objects."""
    rows = (
        select(row_json.label("json"))
        .where(
            sql_table.c.scope_id == bindparam("scope_id"),
            sql_table.c.version > bindparam("start_version"),
            sql_table.c.version <= bindparam("end_version"),
        )
        .order_by(sql_table.c.version)
        .subquery()
    )
    return select(func.aggregate_strings(rows.c.json, ",")).scalar_subquery()


@cache
def build_page_query(scope_kind: str) -> Executable:
    """Return a query with one column per table of `scope_kind` and one for deletions."""
    tombstones = Model.metadata.tables["tombstones"]
    deletion_json = build_json_object(
        {
            "table": tombstones.c.table_name,
            "id": tombstones.c.record_id,
            "parentId": tombstones.c.parent_id,
        }
    )
    return select(
        aggregate_page_rows(tombstones, deletion_json).label(DELETIONS_KEY),
        *(
            aggregate_page_rows(table.sql_table, build_record_json(table)).label(table.name)
            for table in SYNCED_TABLES
            if table.scope_kind == scope_kind
        ),
    )


def serialize_page(metadata: PullMetadata, fragments: defaultdict[str, list[str]]) -> str:
    """Join all parts at once, because every concatenation copies the whole page."""
    parts = [metadata.model_dump_json().removesuffix("}"), ',"records":']
    separator = "{"
    for table in SYNCED_TABLES:
        parts += [f'{separator}"{table.name}":[', ",".join(fragments[table.name]), "]"]
        separator = ","
    parts += ["},", f'"{DELETIONS_KEY}":[', ",".join(fragments[DELETIONS_KEY]), "]}"]
    return "".join(parts)


def pull_page(session: Session, *, user_id: UUID, since: str | None) -> str:
    """Return a `PullResponse` as JSON text. `session` must not have begun a transaction."""
    cursor = decode_cursor(since) if since else None
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    epoch = get_data_epoch(session)
    start_versions = cursor.versions if cursor and cursor.epoch == epoch else {}
    scope_ids = get_readable_scope_ids(session, user_id=user_id)
    scopes = session.execute(SCOPE_VERSIONS_QUERY, {"scope_ids": scope_ids}).all()

    fragments: defaultdict[str, list[str]] = defaultdict(list)
    end_versions: dict[str, int] = {}
    for scope in scopes:
        start_version = start_versions.get(scope.id, 0)
        end_version = end_versions[scope.id] = min(scope.version, start_version + VERSIONS_PER_PAGE)
        if end_version <= start_version:
            continue
        scope_kind, _ = parse_scope_id(scope.id)
        bounds = {"scope_id": scope.id, "start_version": start_version, "end_version": end_version}
        page = session.execute(build_page_query(scope_kind), bounds).mappings().one()
        for key, fragment in page.items():
            if fragment is not None:
                fragments[key].append(fragment)

    remaining_count = sum(scope.version - end_versions[scope.id] for scope in scopes)
    metadata = PullMetadata(
        scopes=sorted(scope_ids),
        epoch=epoch,
        cursor=encode_cursor(Cursor(epoch=epoch, versions=end_versions)),
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        server_time=get_current_time(),
    )
    return serialize_page(metadata, fragments)
