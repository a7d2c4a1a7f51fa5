"""Dependencies that hand the application's resources to routes."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from rostrum.core.mail import MailSender
from rostrum.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def open_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Yield a session. Routes commit explicitly; uncommitted work is rolled back.

    A route commits even if it only reads. A rollback makes psycopg discard the connection's
    prepared statements. Also, FastAPI validates a returned schema on another thread, and under
    load all threads can be waiting for the connection that the route holds.
    """
    session = Session(connection.app.state.engine, expire_on_commit=False)
    try:
        yield session
    finally:
        if session.in_transaction():
            # Not on the routes' thread pool, whose threads can all be waiting for this connection.
            await asyncio.to_thread(session.close)


async def get_mail_sender(connection: HTTPConnection) -> MailSender:
    mail_sender: MailSender = connection.app.state.mail_sender
    return mail_sender


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailSender = Annotated[MailSender, Depends(get_mail_sender)]
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
