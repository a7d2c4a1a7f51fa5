"""Adds and removes members and changes roles. Every club keeps at least one admin."""

from operator import itemgetter
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from rostrum.auth.service import get_active_user
from rostrum.clubs.access import lock_club, lock_club_as_admin
from rostrum.clubs.invite_codes import replace_invite_code
from rostrum.core.errors import ConflictError, NotFoundError
from rostrum.live.events import publish_record_changes
from rostrum.models.clubs import InviteCode
from rostrum.sync.batch import RecordBatch
from rostrum.sync.declarations import Row
from rostrum.sync.records.clubs import Role
from rostrum.sync.scope_deletion import delete_scope
from rostrum.sync.scopes import build_scope_id
from rostrum.sync.tables import CLUB_TASKS, MEMBERSHIPS

MAX_CLUBS_PER_USER = 20


def find_membership(batch: RecordBatch, *, club_id: UUID, user_id: UUID) -> Row | None:
    memberships = batch.find_rows(MEMBERSHIPS, club_id=club_id, user_id=user_id)
    return memberships[0] if memberships else None


def list_other_memberships(batch: RecordBatch, membership: Row) -> list[Row]:
    memberships = batch.find_rows(MEMBERSHIPS, club_id=membership["club_id"])
    return [other for other in memberships if other["id"] != membership["id"]]


def has_other_admin(batch: RecordBatch, membership: Row) -> bool:
    return any(other["role"] == "admin" for other in list_other_memberships(batch, membership))


def require_other_admin(batch: RecordBatch, membership: Row) -> None:
    if not has_other_admin(batch, membership):
        message = f"user {membership['user_id']} is the last admin of club {membership['club_id']}"
        raise ConflictError("last_admin", message)


def insert_membership(batch: RecordBatch, *, club_id: UUID, user_id: UUID, role: Role) -> None:
    user = get_active_user(batch.session, user_id=user_id)
    if len(batch.find_rows(MEMBERSHIPS, user_id=user_id)) >= MAX_CLUBS_PER_USER:
        message = f"a user can be a member of at most {MAX_CLUBS_PER_USER} clubs"
        raise ConflictError("club_limit_exceeded", message)
    membership = {
        "id": uuid4(),
        "scope_id": build_scope_id("club", club_id),
        "created_at": batch.current_time,
        "updated_at": batch.current_time,
        "club_id": club_id,
        "user_id": user_id,
        "display_name": user.display_name,
        "role": role,
        "joined_at": batch.current_time,
    }
    batch.write_row(MEMBERSHIPS, membership)


def write_role(batch: RecordBatch, membership: Row, role: Role) -> None:
    batch.write_row(MEMBERSHIPS, {**membership, "role": role, "updated_at": batch.current_time})


def delete_membership(batch: RecordBatch, membership: Row) -> None:
    club_id, user_id = membership["club_id"], membership["user_id"]
    batch.delete_row(MEMBERSHIPS, membership)
    for task in batch.find_rows(CLUB_TASKS, club_id=club_id, assignee_id=user_id):
        batch.write_row(CLUB_TASKS, {**task, "assignee_id": None})
    # The batch notifies only the remaining members.
    publish_record_changes(batch.session, user_ids=[user_id])


def delete_club(session: Session, *, club_id: UUID) -> None:
    session.execute(delete(InviteCode).where(InviteCode.club_id == club_id))
    delete_scope(session, scope_id=build_scope_id("ledger", club_id))
    delete_scope(session, scope_id=build_scope_id("club", club_id))


def change_role(
    session: Session, *, club_id: UUID, user_id: UUID, role: Role, admin_id: UUID
) -> None:
    batch = lock_club_as_admin(session, club_id=club_id, user_id=admin_id)
    membership = find_membership(batch, club_id=club_id, user_id=user_id)
    if membership is None:
        raise NotFoundError("member_not_found", f"user {user_id} is not a member of club {club_id}")
    if role != "admin":
        require_other_admin(batch, membership)
    write_role(batch, membership, role)
    batch.flush()


def remove_member(session: Session, *, club_id: UUID, user_id: UUID, admin_id: UUID) -> None:
    """Remove another member, and replace the invite code so that they cannot rejoin with it."""
    batch = lock_club_as_admin(session, club_id=club_id, user_id=admin_id)
    if membership := find_membership(batch, club_id=club_id, user_id=user_id):
        delete_membership(batch, membership)
        batch.flush()
        replace_invite_code(session, club_id=club_id)


def leave_club(session: Session, *, club_id: UUID, user_id: UUID, keep_club: bool) -> None:
    """End the user's membership, if any. A club is deleted with its only member.

    With `keep_club`, the only member gets a ConflictError instead.
    """
    batch = lock_club(session, club_id=club_id, user_id=user_id)
    membership = find_membership(batch, club_id=club_id, user_id=user_id)
    if membership is None:
        return
    if list_other_memberships(batch, membership):
        require_other_admin(batch, membership)
        delete_membership(batch, membership)
        batch.flush()
    elif keep_club:
        raise ConflictError("only_member", f"user {user_id} is the only member of club {club_id}")
    else:
        delete_club(session, club_id=club_id)
        publish_record_changes(session, user_ids=[user_id])


def ensure_other_admin(session: Session, *, club_id: UUID, user_id: UUID) -> None:
    """Promote the member who joined first, if the user is the last admin and not alone."""
    batch = lock_club(session, club_id=club_id, user_id=user_id)
    membership = find_membership(batch, club_id=club_id, user_id=user_id)
    if membership is None or has_other_admin(batch, membership):
        return
    if candidates := list_other_memberships(batch, membership):
        write_role(batch, min(candidates, key=itemgetter("joined_at")), "admin")
        batch.flush()
