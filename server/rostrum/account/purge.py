"""Erases the accounts that are marked for deletion. Every step is safe to repeat."""

import logging
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from rostrum.account.deletion_markers import write_deletion_marker
from rostrum.account.user_references import list_user_columns
from rostrum.auth.rate_limits import delete_attempts
from rostrum.core.mail import Mail, MailSender, send_mail_or_log
from rostrum.models.accounts import User
from rostrum.models.base import Model
from rostrum.sync.batch import RecordBatch
from rostrum.sync.scope_deletion import delete_scope
from rostrum.sync.scopes import build_scope_id
from rostrum.sync.tables import SYNCED_TABLES

CONFIRMATION_SUBJECT = "Your Rostrum account is deleted"
CONFIRMATION_BODY = """\
As you asked, your Rostrum account is deleted, with your cars, logs, races,
laps, setups, gear and photos. Copies in backups are gone within 30 days.

What you posted in a club stays there, shown as "Former member".

This is our last e-mail to you. You can create a new account at any time.
"""

CLUB_USER_COLUMNS = [
    (table, column)
    for table in SYNCED_TABLES
    if table.scope_kind != "user"
    for column in list_user_columns(table.sql_table)
]

logger = logging.getLogger(__name__)


def lock_affected_scopes(session: Session, user_id: UUID) -> RecordBatch:
    """Lock the user's scope and those of all clubs whose records refer to the user."""
    scope_ids = {build_scope_id("user", user_id)}
    for table, column in CLUB_USER_COLUMNS:
        query = select(table.model.scope_id).where(column == user_id).distinct()
        scope_ids.update(session.scalars(query))
    return RecordBatch(session, scope_ids)


def anonymize_club_records(session: Session, *, user_id: UUID) -> None:
    batch = lock_affected_scopes(session, user_id)
    for table, column in CLUB_USER_COLUMNS:
        for row in batch.find_rows(table, **{column.name: user_id}):
            batch.write_row(table, {**row, column.name: None})
    batch.flush()


def remove_unsynced_references(session: Session, user_id: UUID) -> None:
    """Set each nullable reference to the user to NULL, and delete the rows of the others."""
    synced_tables = {table.sql_table for table in SYNCED_TABLES}
    unsynced_tables = [item for item in Model.metadata.sorted_tables if item not in synced_tables]
    for table in reversed(unsynced_tables):
        for column in list_user_columns(table):
            statement = update(table).values({column: None}) if column.nullable else delete(table)
            session.execute(statement.where(column == user_id))


def delete_user_data(session: Session, *, user_id: UUID, email: str) -> None:
    """No club record may still refer to the user."""
    remove_unsynced_references(session, user_id)
    delete_attempts(session, accounts=[str(user_id), email])
    delete_scope(session, scope_id=build_scope_id("user", user_id))


def purge_account(session: Session, *, user_id: UUID, mail_sender: MailSender) -> None:
    # A transaction of its own, so that no club stays locked while the mail is sent.
    anonymize_club_records(session, user_id=user_id)
    session.commit()

    claim = select(User.email).where(User.id == user_id).with_for_update(skip_locked=True)
    if email := session.scalar(claim):
        delete_user_data(session, user_id=user_id, email=email)
        send_mail_or_log(mail_sender, Mail(email, CONFIRMATION_SUBJECT, CONFIRMATION_BODY))
        session.commit()


def purge_deleted_accounts(
    session: Session, *, file_directory: Path, mail_sender: MailSender
) -> None:
    """An account that fails is retried by the next run, and does not delay the others."""
    query = select(User.id).where(User.deletion_requested_at.is_not(None))
    for user_id in session.scalars(query.order_by(User.deletion_requested_at)).all():
        # The request wrote the marker, unless its process ended right after the commit.
        write_deletion_marker(file_directory, user_id)
        try:
            purge_account(session, user_id=user_id, mail_sender=mail_sender)
        except Exception:
            session.rollback()
            logger.exception("purge of user %s failed", user_id)
