from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rostrum.core.dependencies import DatabaseSession
from rostrum.core.schemas import ApiSchema

router = APIRouter(tags=["health"])


class HealthResponse(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    """Answers 503 when the database is unreachable."""
    session.execute(select(1))
    session.commit()
    return HealthResponse(status="ok")
