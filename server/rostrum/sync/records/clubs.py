from typing import Literal, Self
from uuid import UUID

from pydantic import Field, StrictInt, model_validator

from rostrum.core.instants import Instant
from rostrum.core.schemas import (
    CalendarDate,
    CurrencyCode,
    FilePath,
    LongText,
    Money,
    Name,
    ShortText,
)
from rostrum.files.schemas import MAX_FILE_BYTES, MimeType
from rostrum.sync.records.base import SyncedRecord

Role = Literal["admin", "treasurer", "member"]


class ClubRecord(SyncedRecord):
    name: Name
    currency: CurrencyCode
    created_by: UUID | None


class MembershipRecord(SyncedRecord):
    club_id: UUID
    user_id: UUID
    display_name: Name
    role: Role
    joined_at: Instant


class ClubEventRecord(SyncedRecord):
    club_id: UUID
    title: Name
    starts_at: Instant
    ends_at: Instant
    place: ShortText | None = None

    @model_validator(mode="after")
    def check_time_order(self) -> Self:
        if self.ends_at < self.starts_at:
            raise ValueError(f"endsAt {self.ends_at} precedes startsAt {self.starts_at}")
        return self


class RsvpRecord(SyncedRecord):
    club_id: UUID
    club_event_id: UUID
    user_id: UUID | None
    answer: Literal["yes", "no"]


class LedgerEntryRecord(SyncedRecord):
    club_id: UUID
    date: CalendarDate
    kind: Literal["income", "expense"]
    amount: Money = Field(gt=0)
    category: Name
    note: LongText | None = None
    created_by: UUID | None


class ClubDocumentRecord(SyncedRecord):
    club_id: UUID
    title: Name
    path: FilePath
    mime: MimeType
    size_bytes: StrictInt = Field(ge=1, le=MAX_FILE_BYTES)
    uploaded_by: UUID | None


class ClubTaskRecord(SyncedRecord):
    club_id: UUID
    title: Name
    assignee_id: UUID | None = None
    due_date: CalendarDate | None = None
    status: Literal["todo", "doing", "done"] = "todo"


class MessageRecord(SyncedRecord):
    club_id: UUID
    author_id: UUID | None
    text: LongText | None = None
    photo_path: FilePath | None = None
    sent_at: Instant

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.text and self.photo_path is None:
            raise ValueError("text or photoPath is required")
        return self
