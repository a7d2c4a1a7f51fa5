from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt, model_validator

from rostrum.core.instants import Instant
from rostrum.core.schemas import CalendarDate, LongText, Name, ShortText
from rostrum.sync.records.base import RunMinutes, SetupValues, SyncedRecord

MIN_LAP_MS = 2_000
MAX_LAP_MS = 3_600_000
MAX_SAFE_INTEGER = 2**53 - 1

SortIndex = Annotated[StrictInt, Field(ge=0, le=1_000_000)]


class RaceEventRecord(SyncedRecord):
    owner_id: UUID
    car_id: UUID | None = None
    setup_id: UUID | None = None
    name: Name
    venue: ShortText | None = None
    start_date: CalendarDate
    end_date: CalendarDate
    finished_at: Instant | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"endDate {self.end_date} precedes startDate {self.start_date}")
        return self


class ChecklistTemplateRecord(SyncedRecord):
    name: Name


class ChecklistItemRecord(SyncedRecord):
    event_id: UUID | None = None
    template_id: UUID | None = None
    text: Name
    done: StrictBool = False
    position: SortIndex

    @model_validator(mode="after")
    def check_single_parent(self) -> Self:
        if (self.event_id is None) == (self.template_id is None):
            raise ValueError("exactly one of eventId and templateId is required")
        return self


class TimingSessionRecord(SyncedRecord):
    event_id: UUID | None = None
    car_id: UUID | None = None
    setup_id: UUID | None = None
    label: Name
    started_at: Instant
    state: Literal["running", "finished"]
    session_type: Literal["practice", "qualifier", "final"] = "practice"
    venue: ShortText | None = None
    recording_device_id: ShortText | None = None
    duration_seconds: Annotated[StrictInt, Field(ge=1, le=86_400)] | None = None
    first_crossing_ms: Annotated[StrictInt, Field(ge=0, le=MAX_LAP_MS)] | None = None
    first_crossing_is_lap: StrictBool = False
    skipped_ms: StrictInt = Field(
        default=0,
        ge=0,
        le=MAX_SAFE_INTEGER,
        description="Time since startedAt that belongs to no lap, such as a pause over an hour.",
    )
    setup_values: SetupValues | None = None
    run_minutes: RunMinutes | None = None
    finish_position: Annotated[StrictInt, Field(ge=1, le=999)] | None = None
    notes: LongText | None = None


class LapRecord(SyncedRecord):
    session_id: UUID
    index: SortIndex
    ms: StrictInt = Field(ge=MIN_LAP_MS, le=MAX_LAP_MS)
    excluded: StrictBool | None = None
