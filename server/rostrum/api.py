"""All routes of the API."""

from fastapi import APIRouter

from rostrum import health
from rostrum.account.router import router as account_router
from rostrum.auth.router import router as auth_router
from rostrum.clubs.router import router as clubs_router
from rostrum.core.schemas import ErrorResponse
from rostrum.files.router import router as files_router
from rostrum.live.router import router as live_router
from rostrum.notifications.router import router as notifications_router
from rostrum.sync.router import router as sync_router

API_TITLE = "Rostrum API"
API_VERSION = "1.0.2"

router = APIRouter(responses={"4XX": {"model": ErrorResponse}})
# Routes are matched in order, and most requests are for sync.
router.include_router(sync_router)
router.include_router(health.router)
router.include_router(auth_router)
router.include_router(account_router)
router.include_router(live_router)
router.include_router(files_router)
router.include_router(clubs_router)
router.include_router(notifications_router)
