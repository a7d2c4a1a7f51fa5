"""Writers for the tables whose invariants span more than one row."""

from collections.abc import Callable
from uuid import uuid4

from rostrum.models.base import Model
from rostrum.sync.batch import RecordBatch
from rostrum.sync.declarations import Row, SyncedTable
from rostrum.sync.tables import CLUB_TASKS, GEAR_ITEMS, MEMBERSHIPS, MESSAGES, RSVPS, USERS

OUTBOX_ENTRIES = Model.metadata.tables["outbox_entries"]
# A search uses the database index of the first column.
UNIQUE_COLUMNS = {GEAR_ITEMS: ("code", "owner_id"), RSVPS: ("club_event_id", "user_id")}


def find_duplicates(batch: RecordBatch, table: SyncedTable, rows: list[Row]) -> list[Row]:
    """Return the rows whose values in the table's `UNIQUE_COLUMNS` all occur in `rows`."""
    values_by_column = {column: {row[column] for row in rows} for column in UNIQUE_COLUMNS[table]}
    return batch.find_rows_matching_any(table, values_by_column)


def write_user(batch: RecordBatch, row: Row) -> None:
    """Copy the display name to the user's memberships, which other members read."""
    batch.write_row(USERS, row)
    for membership in batch.find_rows(MEMBERSHIPS, user_id=row["id"]):
        is_outdated = membership["display_name"] != row["display_name"]
        if is_outdated and batch.has_scope(membership["scope_id"]):
            batch.write_row(MEMBERSHIPS, {**membership, "display_name": row["display_name"]})


def write_gear_item(batch: RecordBatch, row: Row) -> None:
    """Give a new item another code when an item of the same owner already has its code."""
    is_new = batch.get_row(GEAR_ITEMS, row["id"]) is None
    is_duplicate = is_new and find_duplicates(batch, GEAR_ITEMS, [row])
    batch.write_row(GEAR_ITEMS, {**row, "code": f"rcm:{uuid4()}"} if is_duplicate else row)


def write_rsvp(batch: RecordBatch, row: Row) -> None:
    """Keep only the latest answer when several devices of one member answer an event."""
    batch.write_row(RSVPS, row)
    rsvps = find_duplicates(batch, RSVPS, [row])
    rsvps.sort(key=lambda rsvp: (rsvp["updated_at"], rsvp["id"] == row["id"]))
    for outdated_rsvp in rsvps[:-1]:
        batch.delete_row(RSVPS, outdated_rsvp)


def write_club_task(batch: RecordBatch, row: Row) -> None:
    """Unassign the task when its assignee is not a current member."""
    is_member = batch.find_rows(MEMBERSHIPS, club_id=row["club_id"], user_id=row["assignee_id"])
    batch.write_row(CLUB_TASKS, row if is_member else {**row, "assignee_id": None})


def write_message(batch: RecordBatch, row: Row) -> None:
    """Queue the push notification of a new message in the message's transaction."""
    if batch.get_row(MESSAGES, row["id"]) is None:
        entry = {
            "message_id": row["id"],
            "last_sent_token": "",
            "failure_count": 0,
            "next_attempt_at": batch.current_time,
        }
        batch.insert_unsynced_row(OUTBOX_ENTRIES, entry)
    batch.write_row(MESSAGES, row)


TABLE_WRITERS: dict[SyncedTable, Callable[[RecordBatch, Row], None]] = {
    USERS: write_user,
    GEAR_ITEMS: write_gear_item,
    RSVPS: write_rsvp,
    CLUB_TASKS: write_club_task,
    MESSAGES: write_message,
}


def write_pushed_row(batch: RecordBatch, table: SyncedTable, row: Row) -> None:
    if table in TABLE_WRITERS:
        TABLE_WRITERS[table](batch, row)
    else:
        batch.write_row(table, row)
