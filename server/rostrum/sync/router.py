from fastapi import Request, Response

from rostrum.auth.dependencies import CurrentIdentity, create_authenticated_router
from rostrum.core.compression import build_compressed_response
from rostrum.core.dependencies import DatabaseSession
from rostrum.sync import pull, push
from rostrum.sync.schemas import PullResponse, PushRequest, PushResponse

router = create_authenticated_router(prefix="/sync", tag="sync")


@router.post("/push", response_model=PushResponse)
def push_changes(
    body: PushRequest, identity: CurrentIdentity, session: DatabaseSession
) -> Response:
    response_json = push.push_changes(
        session, user_id=identity.user_id, pending_changes=body.changes
    )
    session.commit()
    return Response(response_json, media_type="application/json")


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    request: Request, identity: CurrentIdentity, session: DatabaseSession, since: str | None = None
) -> Response:
    page_json = pull.pull_page(session, user_id=identity.user_id, since=since)
    session.commit()
    return build_compressed_response(request, page_json)
