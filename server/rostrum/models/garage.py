import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import SyncedModel


class Car(SyncedModel):
    __tablename__ = "cars"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    make: Mapped[str | None]
    scale: Mapped[str | None]
    power_type: Mapped[str]
    chassis: Mapped[str | None]
    photo_paths: Mapped[list[str]]


class MaintenanceLog(SyncedModel):
    __tablename__ = "maintenance_logs"

    car_id: Mapped[UUID] = mapped_column(ForeignKey("cars.id"), index=True)
    category: Mapped[str]
    date: Mapped[datetime.date]
    title: Mapped[str]
    notes: Mapped[str | None]
    cost: Mapped[Decimal | None]
    run_minutes: Mapped[int | None]
    parts: Mapped[list[str]]
    photo_paths: Mapped[list[str]]


class Setup(SyncedModel):
    __tablename__ = "setups"

    car_id: Mapped[UUID] = mapped_column(ForeignKey("cars.id"), index=True)
    name: Mapped[str]
    values: Mapped[dict[str, Any]]
    rating: Mapped[int | None]
    notes: Mapped[str | None]


class GearItem(SyncedModel):
    __tablename__ = "gear_items"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    category: Mapped[str]
    quantity: Mapped[int]
    location: Mapped[str | None]
    code: Mapped[str] = mapped_column(index=True)
    photo_path: Mapped[str | None]
    notes: Mapped[str | None]


class Reminder(SyncedModel):
    __tablename__ = "reminders"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    car_id: Mapped[UUID | None] = mapped_column(ForeignKey("cars.id"), index=True)
    gear_id: Mapped[UUID | None] = mapped_column(ForeignKey("gear_items.id"), index=True)
    log_id: Mapped[UUID | None] = mapped_column(ForeignKey("maintenance_logs.id"), index=True)
    title: Mapped[str]
    due_at: Mapped[datetime.datetime | None]
    due_run_minutes: Mapped[int | None]
    start_run_minutes: Mapped[int | None]
    repeat_days: Mapped[int | None]
    repeat_run_minutes: Mapped[int | None]
    resolution: Mapped[str | None]
