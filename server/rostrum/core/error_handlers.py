"""Converts every error to a `{code, message}` response."""

from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from rostrum.core.errors import RostrumError


def build_error_response(status_code: int, code: str, message: str) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RostrumError)
    async def handle_rostrum_error(_: Request, error: RostrumError) -> JSONResponse:
        response = build_error_response(error.status_code, error.code, error.message)
        response.headers.update(error.headers)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input is omitted because it can be a password.
        detail = error.errors()[0]
        location = ".".join(str(part) for part in detail["loc"])
        return build_error_response(422, "invalid_value", f"{location!a}: {detail['msg']}")

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = "request_too_large" if status == 413 else status.name.lower()
        return build_error_response(status, code, error.detail)

    @app.exception_handler(OperationalError)
    @app.exception_handler(psycopg.OperationalError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        cause = type(error.__cause__ or error).__name__
        return build_error_response(503, "database_unavailable", f"database error: {cause}")

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_: Request, __: PoolTimeoutError) -> JSONResponse:
        return build_error_response(503, "database_unavailable", "connection pool is exhausted")

    # Starlette raises the error again after this handler, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(500, "server_error", "internal server error")
