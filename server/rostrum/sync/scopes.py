"""Scope identifiers and the rule for who may read each scope."""

from collections.abc import Mapping
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rostrum.models.clubs import Membership
from rostrum.models.sync import DataEpoch

ScopeKind = Literal["user", "club", "ledger"]

LEDGER_ROLES = ("admin", "treasurer")


def build_scope_id(kind: ScopeKind, owner_id: UUID) -> str:
    """`owner_id` is a user id for a user scope and a club id otherwise."""
    return f"{kind}:{owner_id}"


def parse_scope_id(scope_id: str) -> tuple[str, UUID]:
    kind, owner_id = scope_id.split(":")
    return kind, UUID(owner_id)


def get_data_epoch(session: Session) -> UUID:
    return session.execute(select(DataEpoch.id)).scalar_one()


def get_roles_by_club_id(session: Session, *, user_id: UUID) -> dict[UUID, str]:
    query = select(Membership.club_id, Membership.role).where(Membership.user_id == user_id)
    return {row.club_id: row.role for row in session.execute(query)}


def list_scope_ids(user_id: UUID, roles_by_club_id: Mapping[UUID, str]) -> list[str]:
    scope_ids = [build_scope_id("user", user_id)]
    for club_id, role in roles_by_club_id.items():
        scope_ids.append(build_scope_id("club", club_id))
        if role in LEDGER_ROLES:
            scope_ids.append(build_scope_id("ledger", club_id))
    return scope_ids


def get_readable_scope_ids(session: Session, *, user_id: UUID) -> list[str]:
    return list_scope_ids(user_id, get_roles_by_club_id(session, user_id=user_id))


def get_reader_ids(session: Session, *, scope_id: str) -> list[UUID]:
    kind, owner_id = parse_scope_id(scope_id)
    if kind == "user":
        return [owner_id]
    query = select(Membership.user_id).where(Membership.club_id == owner_id)
    if kind == "ledger":
        query = query.where(Membership.role.in_(LEDGER_ROLES))
    return list(session.scalars(query))
