from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import SyncedModel


class RaceEvent(SyncedModel):
    __tablename__ = "race_events"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    car_id: Mapped[UUID | None] = mapped_column(ForeignKey("cars.id"), index=True)
    setup_id: Mapped[UUID | None] = mapped_column(ForeignKey("setups.id"), index=True)
    name: Mapped[str]
    venue: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    finished_at: Mapped[datetime | None]


class ChecklistTemplate(SyncedModel):
    __tablename__ = "checklist_templates"

    name: Mapped[str]


class ChecklistItem(SyncedModel):
    __tablename__ = "checklist_items"

    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("race_events.id"), index=True)
    template_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("checklist_templates.id"), index=True
    )
    text: Mapped[str]
    done: Mapped[bool]
    position: Mapped[int]


class TimingSession(SyncedModel):
    __tablename__ = "timing_sessions"

    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("race_events.id"), index=True)
    car_id: Mapped[UUID | None] = mapped_column(ForeignKey("cars.id"), index=True)
    setup_id: Mapped[UUID | None] = mapped_column(ForeignKey("setups.id"), index=True)
    label: Mapped[str]
    started_at: Mapped[datetime]
    state: Mapped[str]
    session_type: Mapped[str]
    venue: Mapped[str | None]
    recording_device_id: Mapped[str | None]
    duration_seconds: Mapped[int | None]
    first_crossing_ms: Mapped[int | None]
    first_crossing_is_lap: Mapped[bool]
    skipped_ms: Mapped[int] = mapped_column(BigInteger)
    setup_values: Mapped[dict[str, Any] | None]
    run_minutes: Mapped[int | None]
    finish_position: Mapped[int | None]
    notes: Mapped[str | None]


class Lap(SyncedModel):
    __tablename__ = "laps"

    # No foreign key: its check would take a third of a bulk insert's time. A push checks the
    # reference, and `RecordBatch` deletes a session's laps, both under the scope's lock.
    session_id: Mapped[UUID] = mapped_column(index=True)
    index: Mapped[int]
    ms: Mapped[int]
    excluded: Mapped[bool | None]
