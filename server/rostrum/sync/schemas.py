from typing import Annotated, Any, Literal, NotRequired
from uuid import UUID

from pydantic import Field, create_model
from typing_extensions import TypedDict

from rostrum.core.instants import Instant
from rostrum.core.schemas import ApiSchema, Name
from rostrum.sync.tables import SYNCED_TABLES

MAX_PUSH_CHANGES = 500
MAX_PUSH_BYTES = 2 * 1024 * 1024


# `table`, `op` and `payload` are checked per change, so that one bad change fails only itself.
class PendingChange(TypedDict):
    id: Name
    table: str
    op: Annotated[str, Field(description="insert, update or delete")]
    payload: Annotated[Any, Field(description="id, updatedAt, and the fields to write")]


class PushRequest(ApiSchema):
    changes: list[PendingChange] = Field(max_length=MAX_PUSH_CHANGES)


class ChangeResult(TypedDict):
    id: str
    status: Literal["applied", "superseded", "rejected"]
    code: NotRequired[str]
    message: NotRequired[str]


class PushResponse(ApiSchema):
    results: list[ChangeResult]
    server_time: Instant


class Deletion(ApiSchema):
    table: str
    id: UUID
    parent_id: UUID | None


record_lists: dict[str, Any] = {
    table.name: list[table.schema]  # type: ignore[name-defined]
    for table in SYNCED_TABLES
}
RecordsByTable = create_model("RecordsByTable", **record_lists)


class PullMetadata(ApiSchema):
    scopes: list[str]
    epoch: UUID = Field(description="Changes after a restore; the pull then starts from zero.")
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="Upper bound of the changes after this page.")
    server_time: Instant


class PullResponse(PullMetadata):
    records: RecordsByTable
    deletions: list[Deletion]
