from typing import Annotated
from uuid import UUID

from fastapi import Form, UploadFile
from fastapi.responses import FileResponse

from rostrum.auth.dependencies import CurrentIdentity, create_authenticated_router
from rostrum.core.dependencies import AppSettings, DatabaseSession
from rostrum.core.errors import NotFoundError
from rostrum.files import service
from rostrum.files.schemas import UploadResponse

router = create_authenticated_router(prefix="/files", tag="files")


@router.post("")
def upload_file(
    identity: CurrentIdentity,
    session: DatabaseSession,
    settings: AppSettings,
    file: UploadFile,
    file_id: Annotated[UUID, Form(alias="id")],
    club_id: Annotated[UUID | None, Form(alias="clubId")] = None,
) -> UploadResponse:
    path = service.store_file(
        session,
        file_id=file_id,
        content=file.file,
        user_id=identity.user_id,
        club_id=club_id,
        file_directory=settings.file_directory,
    )
    session.commit()
    return UploadResponse(path=path)


@router.get("/{file_id}", response_class=FileResponse)
def download_file(
    file_id: UUID, identity: CurrentIdentity, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    stored_file = service.get_readable_file(session, file_id=file_id, user_id=identity.user_id)
    session.commit()
    content_path = service.get_content_path(settings.file_directory, file_id)
    if not content_path.is_file():
        raise NotFoundError("file_not_found", f"content of file {file_id} is missing")
    return FileResponse(
        content_path,
        media_type=stored_file.mime_type,
        headers={"X-Content-Type-Options": "nosniff"},
    )
