from rostrum.auth.dependencies import CurrentIdentity, create_authenticated_router
from rostrum.core.dependencies import DatabaseSession
from rostrum.notifications import devices
from rostrum.notifications.schemas import RegisterDeviceRequest

router = create_authenticated_router(prefix="/devices", tag="notifications")


@router.post("", status_code=204)
def register_device(
    body: RegisterDeviceRequest, identity: CurrentIdentity, session: DatabaseSession
) -> None:
    devices.register_device(
        session, token=body.token, platform=body.platform, auth_session_id=identity.auth_session_id
    )
    session.commit()
