from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictInt, StringConstraints, model_validator

from rostrum.core.instants import Instant
from rostrum.core.schemas import CalendarDate, FilePath, LongText, Money, Name, ShortName, ShortText
from rostrum.sync.records.base import RunMinutes, SetupValues, SyncedRecord

PhotoPaths = Annotated[list[FilePath], Field(max_length=5)]
TotalRunMinutes = Annotated[StrictInt, Field(ge=0, le=1_000_000_000)]
# Not trimmed: a code must equal the scanned value exactly.
GearCode = Annotated[str, StringConstraints(min_length=1, max_length=256, pattern=r"^[^\x00]*$")]


class CarRecord(SyncedRecord):
    owner_id: UUID
    name: ShortName
    make: ShortText | None = None
    scale: ShortText | None = None
    power_type: Literal["nitro", "electric", "gas"]
    chassis: ShortText | None = None
    photo_paths: PhotoPaths = Field(default_factory=list)


class MaintenanceLogRecord(SyncedRecord):
    car_id: UUID
    category: Literal["tuning", "engine", "service", "transmission", "tires"]
    date: CalendarDate
    title: Name
    notes: LongText | None = None
    cost: Money | None = None
    run_minutes: RunMinutes | None = None
    parts: list[Name] = Field(default_factory=list, max_length=30)
    photo_paths: PhotoPaths = Field(default_factory=list)


class SetupRecord(SyncedRecord):
    car_id: UUID
    name: Name
    values: SetupValues = Field(default_factory=dict)
    rating: Annotated[StrictInt, Field(ge=1, le=5)] | None = None
    notes: LongText | None = None


class GearItemRecord(SyncedRecord):
    owner_id: UUID
    name: Name
    category: Name
    quantity: StrictInt = Field(ge=0, le=99_999)
    location: ShortText | None = None
    code: GearCode
    photo_path: FilePath | None = None
    notes: LongText | None = None


class ReminderRecord(SyncedRecord):
    owner_id: UUID
    car_id: UUID | None = None
    gear_id: UUID | None = None
    log_id: UUID | None = None
    title: Name
    due_at: Instant | None = None
    due_run_minutes: TotalRunMinutes | None = None
    start_run_minutes: TotalRunMinutes | None = None
    repeat_days: Annotated[StrictInt, Field(ge=1, le=3650)] | None = None
    repeat_run_minutes: Annotated[StrictInt, Field(ge=1, le=100_000)] | None = None
    resolution: Literal["done", "dismissed"] | None = None

    @model_validator(mode="after")
    def check_trigger(self) -> Self:
        if self.due_at is None and self.due_run_minutes is None:
            raise ValueError("dueAt or dueRunMinutes is required")
        if self.due_run_minutes is not None and self.car_id is None:
            raise ValueError("dueRunMinutes requires carId")
        return self
