"""The opaque pull cursor: the data epoch and the last version received of each scope."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import BaseModel, NonNegativeInt

from rostrum.core.errors import InvalidInputError


class Cursor(BaseModel):
    epoch: UUID
    versions: dict[str, NonNegativeInt]


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(since: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(since))
    except ValueError as error:
        message = "since must be the cursor of an earlier pull"
        raise InvalidInputError("invalid_cursor", message) from error
