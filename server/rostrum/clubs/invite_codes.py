import re
import secrets
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from rostrum.core.errors import NotFoundError
from rostrum.models.clubs import InviteCode

# Omits the characters that look alike: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
INVITE_CODE_ALPHABET = "ACDEFGHJKMNPQRTWXY34679"
INVITE_CODE_LENGTH = 8


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def get_invite_code(session: Session, *, club_id: UUID) -> str:
    return session.get_one(InviteCode, club_id).code


def replace_invite_code(session: Session, *, club_id: UUID) -> str:
    code = generate_invite_code()
    while session.scalar(select(exists().where(InviteCode.code == code))):
        code = generate_invite_code()
    session.merge(InviteCode(club_id=club_id, code=code))
    return code


def find_club_id(session: Session, *, invite_code: str) -> UUID:
    """Return the club of `invite_code`, ignoring case, spaces and hyphens."""
    code = re.sub(r"[\s-]", "", invite_code).upper()
    club_id = session.scalar(select(InviteCode.club_id).where(InviteCode.code == code))
    if club_id is None:
        raise NotFoundError("invalid_invite_code", "inviteCode does not match a club")
    return club_id
