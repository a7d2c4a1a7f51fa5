"""Scope identifiers and the rule for who may read each scope."""

from collections.abc import Mapping
from typing import Literal
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from rostrum.core.query_pipeline import send_statement
from rostrum.models.clubs import Membership
from rostrum.models.sync import DataEpoch, Scope

ScopeKind = Literal["user", "club", "ledger"]

LEDGER_ROLES = ("admin", "treasurer")

# These run on every sync, and building a statement takes longer than executing it.
EPOCH_QUERY = select(DataEpoch.id)
ROLES_QUERY = select(Membership.club_id, Membership.role).where(
    Membership.user_id == bindparam("user_id")
)
MEMBERS_QUERY = select(Membership.user_id, Membership.role).where(
    Membership.club_id == bindparam("club_id")
)
SCOPE_VERSIONS_QUERY = select(Scope.id, Scope.version).where(
    Scope.id == any_(bindparam("scope_ids"))
)


def build_scope_id(kind: ScopeKind, owner_id: UUID) -> str:
    """`owner_id` is a user id for a user scope and a club id otherwise."""
    return f"{kind}:{owner_id}"


def parse_scope_id(scope_id: str) -> tuple[str, UUID]:
    kind, owner_id = scope_id.split(":")
    return kind, UUID(owner_id)


def get_data_epoch(session: Session) -> UUID:
    return session.execute(EPOCH_QUERY).scalar_one()


def get_roles_by_club_id(session: Session, *, user_id: UUID) -> dict[UUID, str]:
    memberships = send_statement(session, ROLES_QUERY, {"user_id": user_id})
    return {membership["club_id"]: membership["role"] for membership in memberships}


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
    members = send_statement(session, MEMBERS_QUERY, {"club_id": owner_id})
    return [
        member["user_id"] for member in members if kind == "club" or member["role"] in LEDGER_ROLES
    ]
