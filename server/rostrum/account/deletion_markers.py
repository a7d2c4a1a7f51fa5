"""Records deleted accounts outside the database, so that a restore cannot bring them back.

A marker is an empty file named by the SHA-256 of the user id. It identifies a user only together
with a backup that still holds that id.
"""

from hashlib import sha256
from pathlib import Path
from uuid import UUID


def get_marker_path(file_directory: Path, user_id: UUID) -> Path:
    return file_directory / "deleted-accounts" / sha256(user_id.bytes).hexdigest()


def write_deletion_marker(file_directory: Path, user_id: UUID) -> None:
    """Call this only after the deletion request is committed."""
    path = get_marker_path(file_directory, user_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()


def has_deletion_marker(file_directory: Path, user_id: UUID) -> bool:
    return get_marker_path(file_directory, user_id).exists()
