"""Applies pushed changes in order, each with its own result."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from rostrum.core.errors import RostrumError
from rostrum.core.query_pipeline import open_pipeline
from rostrum.sync.change_processor import ChangeProcessor
from rostrum.sync.changes import Change, parse_change
from rostrum.sync.schemas import ChangeResult, PendingChange, PushResponse

# This many changes are parsed before they are applied. Parsing the first chunk takes about as long
# as PostgreSQL needs to look up the rows of the whole push.
CHUNK_SIZE = 200
# PostgreSQL writes the rows of this many changes while Python applies the next ones.
CHANGES_PER_WRITE = 100


def build_rejection(change_id: str, error: RostrumError) -> ChangeResult:
    return {"id": change_id, "status": "rejected", "code": error.code, "message": error.message}


def process_changes(
    processor: ChangeProcessor, user_id: UUID, pending_changes: Sequence[PendingChange]
) -> list[ChangeResult]:
    now = processor.batch.current_time
    changes_by_index: dict[int, Change] = {}
    results_by_index: dict[int, ChangeResult] = {}
    for index, pending_change in enumerate(pending_changes):
        try:
            changes_by_index[index] = parse_change(pending_change, user_id=user_id, now=now)
        except RostrumError as error:
            results_by_index[index] = build_rejection(pending_change["id"], error)

    processor.load_related_rows(changes_by_index.values())
    for change_count, (index, change) in enumerate(changes_by_index.items(), start=1):
        try:
            results_by_index[index] = {"id": change.id, "status": processor.apply_change(change)}
        except RostrumError as error:
            results_by_index[index] = build_rejection(change.id, error)
        if change_count % CHANGES_PER_WRITE == 0:
            processor.batch.flush_rows()
    return [results_by_index[index] for index in range(len(pending_changes))]


def push_changes(
    session: Session, *, user_id: UUID, pending_changes: Sequence[PendingChange]
) -> str:
    """Return a `PushResponse` as JSON text, with the results in the order of `pending_changes`."""
    results = []
    with open_pipeline(session):
        processor = ChangeProcessor(session, user_id, pending_changes)
        for start_index in range(0, len(pending_changes), CHUNK_SIZE):
            chunk = pending_changes[start_index : start_index + CHUNK_SIZE]
            results += process_changes(processor, user_id, chunk)
        processor.batch.flush()
        now = processor.batch.current_time
        return PushResponse.model_construct(results=results, server_time=now).model_dump_json()
