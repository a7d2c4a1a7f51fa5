from fastapi import APIRouter, BackgroundTasks

from rostrum.auth import password_reset, service, sessions
from rostrum.auth.passwords import hash_password
from rostrum.auth.rate_limits import count_reset_mail, limit_failures
from rostrum.auth.schemas import (
    ConfirmPasswordResetRequest,
    LoginRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    RegisterRequest,
    SignInResponse,
    TokenPair,
)
from rostrum.core.dependencies import AppMailSender, AppSettings, ClientAddress, DatabaseSession
from rostrum.core.errors import AuthenticationError, ForbiddenError
from rostrum.core.mail import send_mail_or_log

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
def log_in(
    body: LoginRequest,
    session: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
) -> SignInResponse:
    with limit_failures(
        session, action="password", account=body.email, client_address=client_address
    ):
        user = service.authenticate_user(session, email=body.email, password=body.password)
        tokens = sessions.start_auth_session(
            session, user_id=user.id, secret_key=settings.secret_key
        )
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


@router.post("/password-reset", status_code=204)
def request_password_reset(
    body: PasswordResetRequest,
    session: DatabaseSession,
    settings: AppSettings,
    mail_sender: AppMailSender,
    background_tasks: BackgroundTasks,
) -> None:
    """An unknown address gets the same answer, so the mail is sent after the response."""
    count_reset_mail(session, email=body.email)
    mail = password_reset.issue_reset_code(
        session, email=body.email, secret_key=settings.secret_key
    )
    session.commit()
    if mail:
        background_tasks.add_task(send_mail_or_log, mail_sender, mail)


@router.post("/password-reset/confirm", status_code=204)
def confirm_password_reset(
    body: ConfirmPasswordResetRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    """Ends every auth session of the user."""
    is_redeemed = password_reset.redeem_reset_code(
        session,
        email=body.email,
        code=body.code,
        password_hash=hash_password(body.password),
        secret_key=settings.secret_key,
    )
    session.commit()
    if not is_redeemed:
        raise ForbiddenError("invalid_reset_code", "code is incorrect, expired or used")
