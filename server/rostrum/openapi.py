"""Prints the OpenAPI document: `python -m rostrum.openapi`."""

import json

from fastapi import FastAPI

from rostrum.api import API_TITLE, API_VERSION, router

if __name__ == "__main__":
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    app.include_router(router)
    print(json.dumps(app.openapi(), indent=2))
