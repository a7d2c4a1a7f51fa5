"""Bearer authentication for routers."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.requests import HTTPConnection
from fastapi.routing import APIRoute
from fastapi.security import OAuth2PasswordBearer

from rostrum.auth.token_status import TOKEN_STATUS_QUERY, bind_claims, check_token_status
from rostrum.auth.tokens import TokenClaims, decode_token
from rostrum.core.async_reader import AsyncReader

bearer_scheme = OAuth2PasswordBearer(tokenUrl="/auth/login", auto_error=False)


async def verify_access_token(connection: HTTPConnection, token: str) -> TokenClaims:
    reader: AsyncReader = connection.app.state.reader
    claims = decode_token(token, "access", connection.app.state.settings.secret_key)
    (status_row,) = await reader.fetch_rows(TOKEN_STATUS_QUERY, bind_claims(claims))
    check_token_status(claims, status_row)
    return claims


class AuthenticatedRoute(APIRoute):
    """Verifies the token before the body is read. FastAPI runs dependencies only after that."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            token = await bearer_scheme(request) or ""
            request.state.identity = await verify_access_token(request, token)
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
