"""Creates and joins clubs. Both are idempotent, so a client can repeat a lost request."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rostrum.clubs.access import list_club_scope_ids, lock_club, require_role
from rostrum.clubs.invite_codes import find_club_id, replace_invite_code
from rostrum.clubs.memberships import find_membership, insert_membership
from rostrum.core.errors import ConflictError
from rostrum.models.clubs import Club, LedgerEntry
from rostrum.models.sync import Scope
from rostrum.sync.records.clubs import ClubRecord, LedgerEntryRecord
from rostrum.sync.scopes import LEDGER_ROLES, build_scope_id
from rostrum.sync.tables import CLUBS


def create_club(
    session: Session, *, club_id: UUID, name: str, currency: str, user_id: UUID
) -> ClubRecord:
    scopes = [{"id": scope_id} for scope_id in list_club_scope_ids(club_id)]
    session.execute(insert(Scope).values(scopes).on_conflict_do_nothing())
    batch = lock_club(session, club_id=club_id, user_id=user_id)
    if batch.get_row(CLUBS, club_id) is None:
        club = {
            "id": club_id,
            "scope_id": build_scope_id("club", club_id),
            "created_at": batch.current_time,
            "updated_at": batch.current_time,
            "name": name,
            "currency": currency,
            "created_by": user_id,
        }
        batch.write_row(CLUBS, club)
        insert_membership(batch, club_id=club_id, user_id=user_id, role="admin")
        batch.flush()
        replace_invite_code(session, club_id=club_id)
    elif find_membership(batch, club_id=club_id, user_id=user_id) is None:
        raise ConflictError("club_id_taken", f"id {club_id} is in use")
    return ClubRecord.from_model(session.get_one(Club, club_id))


def join_club(session: Session, *, club_id: UUID, invite_code: str, user_id: UUID) -> ClubRecord:
    batch = lock_club(session, club_id=club_id, user_id=user_id)
    # Raises if the code was replaced while this transaction waited for the lock.
    find_club_id(session, invite_code=invite_code)
    if find_membership(batch, club_id=club_id, user_id=user_id) is None:
        insert_membership(batch, club_id=club_id, user_id=user_id, role="member")
        batch.flush()
    return ClubRecord.from_model(session.get_one(Club, club_id))


def list_ledger_entries(
    session: Session, *, club_id: UUID, user_id: UUID
) -> list[LedgerEntryRecord]:
    require_role(session, club_id=club_id, user_id=user_id, roles=LEDGER_ROLES)
    query = (
        select(LedgerEntry)
        .where(LedgerEntry.club_id == club_id)
        .order_by(LedgerEntry.date, LedgerEntry.created_at, LedgerEntry.id)
    )
    return [LedgerEntryRecord.from_model(entry) for entry in session.scalars(query)]
