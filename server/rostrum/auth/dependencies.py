"""Bearer authentication for routers."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.routing import APIRoute
from fastapi.security import OAuth2PasswordBearer
from sqlalchemy.orm import Session

from rostrum.auth.sessions import verify_token
from rostrum.auth.tokens import TokenClaims

bearer_scheme = OAuth2PasswordBearer(tokenUrl="/auth/login", auto_error=False)


def verify_access_token(connection: HTTPConnection, token: str) -> TokenClaims:
    secret_key = connection.app.state.settings.secret_key
    with Session(connection.app.state.engine) as session:
        session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        return verify_token(session, token=token, token_type="access", secret_key=secret_key)


class AuthenticatedRoute(APIRoute):
    """Verifies the token before the body is read. FastAPI runs dependencies only after that."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            token = await bearer_scheme(request) or ""
            request.state.identity = await run_in_threadpool(verify_access_token, request, token)
            return await handle_request(request)

        return handle_authenticated_request


def create_authenticated_router(*, prefix: str, tag: str) -> APIRouter:
    return APIRouter(
        prefix=prefix,
        tags=[tag],
        route_class=AuthenticatedRoute,
        # Documents the security requirement in OpenAPI.
        dependencies=[Depends(bearer_scheme)],
    )


async def get_identity(request: Request) -> TokenClaims:
    identity: TokenClaims = request.state.identity
    return identity


CurrentIdentity = Annotated[TokenClaims, Depends(get_identity)]
