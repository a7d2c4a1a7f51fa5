from fastapi import APIRouter

from rostrum.auth import service, sessions
from rostrum.auth.schemas import (
    LoginRequest,
    RefreshTokenRequest,
    RegisterRequest,
    SignInResponse,
    TokenPair,
)
from rostrum.core.dependencies import AppSettings, DatabaseSession
from rostrum.core.errors import AuthenticationError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def register_user(
    body: RegisterRequest, session: DatabaseSession, settings: AppSettings
) -> SignInResponse:
    user = service.register_user(session, **vars(body))
    tokens = sessions.start_auth_session(session, user_id=user.id, secret_key=settings.secret_key)
    session.commit()
    return SignInResponse(**vars(tokens), user=user)


@router.post("/login")
def log_in(body: LoginRequest, session: DatabaseSession, settings: AppSettings) -> SignInResponse:
    user = service.authenticate_user(session, email=body.email, password=body.password)
    tokens = sessions.start_auth_session(session, user_id=user.id, secret_key=settings.secret_key)
    session.commit()
    return SignInResponse(**vars(tokens), user=user)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenPair:
    tokens = sessions.rotate_tokens(
        session, refresh_token=body.refresh_token, secret_key=settings.secret_key
    )
    session.commit()
    if tokens is None:
        raise AuthenticationError("session_revoked", "refreshToken was reused after rotation")
    return tokens


@router.post("/logout", status_code=204)
def log_out(body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings) -> None:
    sessions.end_auth_session(
        session, refresh_token=body.refresh_token, secret_key=settings.secret_key
    )
    session.commit()
