"""The production API, plus what the browser preview needs."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from rostrum.core.settings import Settings
from rostrum.main import create_app


def create_development_app(settings: Settings, *, preview_directory: Path | None) -> FastAPI:
    app = create_app(settings)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    if preview_directory:
        app.mount("/", StaticFiles(directory=preview_directory, html=True))
    return app
