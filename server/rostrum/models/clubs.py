"""Club tables. Author columns are nullable because content outlives its author's account."""

import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.models.base import Model, SyncedModel


class Club(SyncedModel):
    __tablename__ = "clubs"

    name: Mapped[str]
    currency: Mapped[str]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)


class InviteCode(Model):
    """Separate from `clubs`, which every member pulls, because only admins may read the code."""

    __tablename__ = "invite_codes"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True)
    code: Mapped[str] = mapped_column(unique=True)


class ClubModel(SyncedModel):
    __abstract__ = True

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)


class Membership(ClubModel):
    __tablename__ = "memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    display_name: Mapped[str]
    role: Mapped[str]
    joined_at: Mapped[datetime.datetime]


class ClubEvent(ClubModel):
    __tablename__ = "club_events"

    title: Mapped[str]
    starts_at: Mapped[datetime.datetime]
    ends_at: Mapped[datetime.datetime]
    place: Mapped[str | None]


class Rsvp(ClubModel):
    __tablename__ = "rsvps"

    club_event_id: Mapped[UUID] = mapped_column(ForeignKey("club_events.id"), index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    answer: Mapped[str]


class LedgerEntry(ClubModel):
    __tablename__ = "ledger_entries"

    date: Mapped[datetime.date]
    kind: Mapped[str]
    amount: Mapped[Decimal]
    category: Mapped[str]
    note: Mapped[str | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)


class ClubDocument(ClubModel):
    __tablename__ = "club_documents"

    title: Mapped[str]
    path: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    uploaded_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)


class ClubTask(ClubModel):
    __tablename__ = "club_tasks"

    title: Mapped[str]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    due_date: Mapped[datetime.date | None]
    status: Mapped[str]


class Message(ClubModel):
    __tablename__ = "messages"

    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str | None]
    photo_path: Mapped[str | None]
    sent_at: Mapped[datetime.datetime]
