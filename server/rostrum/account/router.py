from uuid import UUID

from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Session

from rostrum.account import deletion
from rostrum.account.deletion_markers import write_deletion_marker
from rostrum.account.export import export_account
from rostrum.account.schemas import AccountDeletionRequest, ChangePasswordRequest
from rostrum.auth.credentials import replace_password, verify_credential
from rostrum.auth.dependencies import CurrentIdentity, create_authenticated_router
from rostrum.auth.passwords import hash_password
from rostrum.auth.rate_limits import limit_failures
from rostrum.core.clock import get_current_time
from rostrum.core.dependencies import AppSettings, ClientAddress, DatabaseSession
from rostrum.core.errors import ForbiddenError

router = create_authenticated_router(prefix="/account", tag="account")


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


def require_password(session: Session, *, user_id: UUID, password: str) -> None:
    # A 401 would make the app refresh its token and repeat the request.
    if not verify_credential(session, user_id=user_id, password=password):
        raise ForbiddenError("incorrect_password", "password is incorrect")


@router.post("/password", status_code=204)
def change_password(
    body: ChangePasswordRequest,
    identity: CurrentIdentity,
    session: DatabaseSession,
    client_address: ClientAddress,
) -> None:
    """Ends every auth session but the caller's."""
    with limit_failures(
        session, action="password", account=str(identity.user_id), client_address=client_address
    ):
        password_hash = hash_password(body.new_password)
        require_password(session, user_id=identity.user_id, password=body.password)
        replace_password(
            session,
            user_id=identity.user_id,
            password_hash=password_hash,
            kept_auth_session_id=identity.auth_session_id,
        )


@router.get("/export", response_class=ZipResponse)
def download_export(
    identity: CurrentIdentity, session: DatabaseSession, settings: AppSettings
) -> ZipResponse:
    chunks = export_account(
        session, user_id=identity.user_id, file_directory=settings.file_directory
    )
    session.commit()
    disposition = f'attachment; filename="rostrum-export-{get_current_time().date()}.zip"'
    return ZipResponse(chunks, headers={"Content-Disposition": disposition})


@router.post("/deletion", status_code=204)
def request_deletion(
    body: AccountDeletionRequest,
    identity: CurrentIdentity,
    session: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
) -> None:
    """A repeated request is answered with 401 `account_deleted`."""
    with limit_failures(
        session, action="password", account=str(identity.user_id), client_address=client_address
    ):
        require_password(session, user_id=identity.user_id, password=body.password)
    deletion.request_deletion(session, user_id=identity.user_id)
    session.commit()
    write_deletion_marker(settings.file_directory, identity.user_id)
