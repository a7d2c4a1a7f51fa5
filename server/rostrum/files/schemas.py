from typing import Literal

from rostrum.core.schemas import ApiSchema, FilePath

MAX_FILE_BYTES = 20 * 1024 * 1024
# Leaves room for the multipart framing and the other form fields.
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 16 * 1024

MimeType = Literal["application/pdf", "image/jpeg", "image/png"]


class UploadResponse(ApiSchema):
    path: FilePath
