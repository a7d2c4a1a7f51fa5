"""The API process: `uvicorn --factory rostrum.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from rostrum.api import API_TITLE, API_VERSION, router
from rostrum.core.body_limit import BodyLimitMiddleware
from rostrum.core.database import create_database_engine
from rostrum.core.error_handlers import add_error_handlers
from rostrum.core.settings import Settings
from rostrum.files.schemas import MAX_UPLOAD_BYTES
from rostrum.live.broker import EventBroker
from rostrum.sync.schemas import MAX_PUSH_BYTES


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    app.state.engine = create_database_engine(app.state.settings.database_url)
    app.state.broker = EventBroker(app.state.engine.url)
    async with app.state.broker.run_listener():
        yield
    app.state.engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    # The documentation pages are disabled because they load scripts from a third-party host.
    app = FastAPI(
        title=API_TITLE,
        version=API_VERSION,
        lifespan=manage_resources,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings or Settings()
    app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes_by_path={"/sync/push": MAX_PUSH_BYTES, "/files": MAX_UPLOAD_BYTES},
    )
    return app
