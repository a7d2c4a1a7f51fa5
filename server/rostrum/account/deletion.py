"""The immediate part of an account deletion. The worker purges the data afterwards."""

from uuid import UUID

from sqlalchemy.orm import Session

from rostrum.auth.credentials import delete_credential
from rostrum.clubs.access import list_club_scope_ids
from rostrum.clubs.memberships import leave_club
from rostrum.sync.batch import RecordBatch
from rostrum.sync.scopes import build_scope_id, get_roles_by_club_id
from rostrum.sync.tables import USERS


def request_deletion(session: Session, *, user_id: UUID) -> None:
    """Mark the user for the purge, and end their memberships and auth sessions.

    Memberships end here, so that a deleted user never counts as a club's remaining admin.
    """
    scope_ids = [build_scope_id("user", user_id)]
    for club_id in get_roles_by_club_id(session, user_id=user_id):
        scope_ids += list_club_scope_ids(club_id)
    batch = RecordBatch(session, scope_ids)

    # Read again under the lock, to include a club that was joined meanwhile.
    for club_id in get_roles_by_club_id(session, user_id=user_id):
        leave_club(session, club_id=club_id, user_id=user_id, keep_club=False)
    if user := batch.get_row(USERS, user_id):
        batch.write_row(USERS, {**user, "deletion_requested_at": batch.current_time})
        batch.flush()
    delete_credential(session, user_id=user_id)
