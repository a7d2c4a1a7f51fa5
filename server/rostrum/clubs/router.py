from typing import Annotated
from uuid import UUID

from fastapi import Query

from rostrum.auth.dependencies import CurrentIdentity, create_authenticated_router
from rostrum.auth.rate_limits import limit_failures
from rostrum.clubs import invite_codes, memberships, service
from rostrum.clubs.access import lock_club_as_admin
from rostrum.clubs.schemas import (
    ChangeRoleRequest,
    CreateClubRequest,
    InviteCodeResponse,
    JoinClubRequest,
)
from rostrum.core.dependencies import ClientAddress, DatabaseSession
from rostrum.sync.records.clubs import ClubRecord, LedgerEntryRecord

KeepClub = Annotated[
    bool, Query(alias="keepClub", description="Refuse the only member instead of deleting the club")
]

router = create_authenticated_router(prefix="/clubs", tag="clubs")


@router.post("", status_code=201)
def create_club(
    body: CreateClubRequest, identity: CurrentIdentity, session: DatabaseSession
) -> ClubRecord:
    club = service.create_club(
        session, club_id=body.id, name=body.name, currency=body.currency, user_id=identity.user_id
    )
    session.commit()
    return club


@router.post("/join")
def join_club(
    body: JoinClubRequest,
    identity: CurrentIdentity,
    session: DatabaseSession,
    client_address: ClientAddress,
) -> ClubRecord:
    with limit_failures(
        session, action="invite_code", account=str(identity.user_id), client_address=client_address
    ):
        club_id = invite_codes.find_club_id(session, invite_code=body.invite_code)
    club = service.join_club(
        session, club_id=club_id, invite_code=body.invite_code, user_id=identity.user_id
    )
    session.commit()
    return club


@router.get("/{club_id}/invite-code")
def get_invite_code(
    club_id: UUID, identity: CurrentIdentity, session: DatabaseSession
) -> InviteCodeResponse:
    # Without the lock, an admin who is being removed could read the replacement code.
    lock_club_as_admin(session, club_id=club_id, user_id=identity.user_id)
    invite_code = invite_codes.get_invite_code(session, club_id=club_id)
    session.commit()
    return InviteCodeResponse(invite_code=invite_code)


@router.post("/{club_id}/invite-code")
def regenerate_invite_code(
    club_id: UUID, identity: CurrentIdentity, session: DatabaseSession
) -> InviteCodeResponse:
    lock_club_as_admin(session, club_id=club_id, user_id=identity.user_id)
    invite_code = invite_codes.replace_invite_code(session, club_id=club_id)
    session.commit()
    return InviteCodeResponse(invite_code=invite_code)


@router.patch("/{club_id}/members/{user_id}", status_code=204)
def change_role(
    club_id: UUID,
    user_id: UUID,
    body: ChangeRoleRequest,
    identity: CurrentIdentity,
    session: DatabaseSession,
) -> None:
    memberships.change_role(
        session, club_id=club_id, user_id=user_id, role=body.role, admin_id=identity.user_id
    )
    session.commit()


@router.delete("/{club_id}/members/{user_id}", status_code=204)
def remove_member(
    club_id: UUID,
    user_id: UUID,
    identity: CurrentIdentity,
    session: DatabaseSession,
    *,
    keep_club: KeepClub = False,
) -> None:
    """The caller's own id leaves the club. The only member deletes the club by leaving."""
    if user_id == identity.user_id:
        memberships.leave_club(session, club_id=club_id, user_id=user_id, keep_club=keep_club)
    else:
        memberships.remove_member(
            session, club_id=club_id, user_id=user_id, admin_id=identity.user_id
        )
    session.commit()


@router.get("/{club_id}/ledger")
def list_ledger_entries(
    club_id: UUID, identity: CurrentIdentity, session: DatabaseSession
) -> list[LedgerEntryRecord]:
    entries = service.list_ledger_entries(session, club_id=club_id, user_id=identity.user_id)
    session.commit()
    return entries
