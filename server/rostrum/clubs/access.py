"""Locks and role checks for the club routes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from rostrum.core.errors import ForbiddenError
from rostrum.sync.batch import RecordBatch
from rostrum.sync.scopes import build_scope_id, get_roles_by_club_id


def list_club_scope_ids(club_id: UUID) -> list[str]:
    return [build_scope_id("club", club_id), build_scope_id("ledger", club_id)]


def require_role(session: Session, *, club_id: UUID, user_id: UUID, roles: Collection[str]) -> None:
    if get_roles_by_club_id(session, user_id=user_id).get(club_id) not in roles:
        raise ForbiddenError("forbidden", f"role in club {club_id} must be {' or '.join(roles)}")


def lock_club(session: Session, *, club_id: UUID, user_id: UUID) -> RecordBatch:
    """Lock both scopes of the club, since a membership decides who reads them.

    The acting user's scope orders the change against their other joins and their account deletion.
    """
    return RecordBatch(session, [*list_club_scope_ids(club_id), build_scope_id("user", user_id)])


def lock_club_as_admin(session: Session, *, club_id: UUID, user_id: UUID) -> RecordBatch:
    """The role is read under the lock, so that two admins cannot demote each other."""
    batch = lock_club(session, club_id=club_id, user_id=user_id)
    require_role(session, club_id=club_id, user_id=user_id, roles=["admin"])
    return batch
