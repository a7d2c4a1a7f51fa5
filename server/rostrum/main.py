"""The API process: `uvicorn --factory rostrum.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from rostrum.api import API_TITLE, API_VERSION, router
from rostrum.core.async_reader import AsyncReader
from rostrum.core.body_limit import BodyLimitMiddleware
from rostrum.core.database import (
    INDEX_LOOKUP_SETTINGS,
    add_connection_settings,
    create_database_engine,
)
from rostrum.core.error_handlers import add_error_handlers
from rostrum.core.https_only import HttpsOnlyMiddleware
from rostrum.core.mail import MailSender, SmtpMailSender
from rostrum.core.settings import Settings
from rostrum.files.schemas import MAX_UPLOAD_BYTES
from rostrum.live.broker import EventBroker
from rostrum.sync.schemas import MAX_PUSH_BYTES

# A full push allocates about 10,000 containers. At the default of 700, the garbage collector
# takes a tenth of its time.
GC_ALLOCATION_THRESHOLD = 50_000


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    app.state.engine = create_database_engine(app.state.settings.database_url)
    add_connection_settings(app.state.engine, **INDEX_LOOKUP_SETTINGS)
    app.state.reader = AsyncReader(app.state.engine.url)
    app.state.broker = EventBroker(app.state.engine.url)
    async with app.state.broker.run_listener():
        yield
    await app.state.reader.close()
    app.state.engine.dispose()


def create_app(
    settings: Settings | None = None, *, mail_sender: MailSender | None = None
) -> FastAPI:
    settings = settings or Settings()
    # The documentation pages are disabled because they load scripts from a third-party host.
    app = FastAPI(
        title=API_TITLE,
        version=API_VERSION,
        lifespan=manage_resources,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.mail_sender = mail_sender or SmtpMailSender(settings)
    app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes_by_path={"/sync/push": MAX_PUSH_BYTES, "/files": MAX_UPLOAD_BYTES},
    )
    app.add_middleware(HttpsOnlyMiddleware)
    # The last middleware runs first, so the others see the client's scheme and address.
    trusted_hosts = [str(network) for network in settings.trusted_proxies]
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=trusted_hosts)
    return app
