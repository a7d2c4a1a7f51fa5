from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rostrum.core.errors import AuthenticationError
from rostrum.models.accounts import AuthSession
from rostrum.models.notifications import Device


def register_device(session: Session, *, token: str, platform: str, auth_session_id: UUID) -> None:
    """Make `token` the only token of the auth session.

    It is taken from any earlier auth session, which an offline sign-out leaves behind.
    """
    if session.get(AuthSession, auth_session_id, with_for_update=True) is None:
        raise AuthenticationError("session_revoked", "auth session is revoked")
    session.execute(delete(Device).where(Device.auth_session_id == auth_session_id))
    values = {"platform": platform, "auth_session_id": auth_session_id}
    statement = insert(Device).values(token=token, **values)
    session.execute(statement.on_conflict_do_update(index_elements=[Device.token], set_=values))
