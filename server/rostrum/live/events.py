"""Publishes events to all API processes. PostgreSQL delivers them when the transaction commits."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from rostrum.core.database import format_array_literal
from rostrum.core.query_pipeline import send_statement

RECORD_CHANGE_CHANNEL = "record_changes"
REVOCATION_CHANNEL = "auth_session_revocations"

NOTIFY_STATEMENT = select(
    func.pg_notify(bindparam("channel"), func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


def publish_ids(session: Session, channel: str, ids: Collection[UUID]) -> None:
    if ids:
        payloads = format_array_literal(ids)
        send_statement(session, NOTIFY_STATEMENT, {"channel": channel, "payloads": payloads})


def publish_record_changes(session: Session, *, user_ids: Collection[UUID]) -> None:
    publish_ids(session, RECORD_CHANGE_CHANNEL, user_ids)


def publish_revocations(session: Session, *, auth_session_ids: Collection[UUID]) -> None:
    publish_ids(session, REVOCATION_CHANNEL, auth_session_ids)
