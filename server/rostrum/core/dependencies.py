"""Dependencies that hand the application's resources to routes."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from rostrum.core.mail import MailSender
from rostrum.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


def open_session(connection: HTTPConnection) -> Iterator[Session]:
    """Yield a session. Routes commit explicitly; uncommitted work is rolled back.

    A route that returns a schema commits even if it only reads. FastAPI validates the result on
    another thread, and under load all threads can be waiting for the connection that it holds.
    """
    with Session(connection.app.state.engine, expire_on_commit=False) as session:
        yield session


async def get_mail_sender(connection: HTTPConnection) -> MailSender:
    mail_sender: MailSender = connection.app.state.mail_sender
    return mail_sender


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailSender = Annotated[MailSender, Depends(get_mail_sender)]
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
