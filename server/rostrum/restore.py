"""Prepares a restored database for use: `python -m rostrum.restore`.

Run it while the API and the worker are stopped. It is safe to repeat.
"""

from pathlib import Path
from uuid import uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from rostrum.account.deletion import request_deletion
from rostrum.account.deletion_markers import has_deletion_marker
from rostrum.account.purge import anonymize_club_records, delete_user_data
from rostrum.clubs.memberships import ensure_other_admin
from rostrum.core.database import create_database_engine
from rostrum.core.settings import Settings
from rostrum.files.cleanup import delete_discarded_files, delete_orphaned_content
from rostrum.models.accounts import AuthSession, PasswordResetCode, User
from rostrum.models.notifications import OutboxEntry
from rostrum.models.sync import DataEpoch
from rostrum.sync.scopes import get_roles_by_club_id


def start_data_epoch(session: Session) -> None:
    """Invalidate all cursors and tokens, and drop what may have been used since the backup."""
    session.execute(update(DataEpoch).values(id=uuid4()))
    for model in (AuthSession, PasswordResetCode, OutboxEntry):
        session.execute(delete(model))


def repeat_account_deletions(session: Session, *, file_directory: Path) -> int:
    """Purge the accounts that were deleted after the backup, and return their count."""
    users = session.execute(select(User.id, User.email))
    deleted_users = [user for user in users if has_deletion_marker(file_directory, user.id)]
    for user_id, email in deleted_users:
        # The backup may predate the promotion of the user's successor.
        for club_id in get_roles_by_club_id(session, user_id=user_id):
            ensure_other_admin(session, club_id=club_id, user_id=user_id)
        request_deletion(session, user_id=user_id)
        anonymize_club_records(session, user_id=user_id)
        delete_user_data(session, user_id=user_id, email=email)
    return len(deleted_users)


def main() -> None:
    settings = Settings()
    file_directory = settings.file_directory
    if not file_directory.is_dir():
        raise SystemExit(f"FILE_DIRECTORY {file_directory} does not exist; restore it first")

    with Session(create_database_engine(settings.database_url)) as session:
        start_data_epoch(session)
        account_count = repeat_account_deletions(session, file_directory=file_directory)
        session.commit()
        delete_discarded_files(session, file_directory=file_directory)
        file_count = delete_orphaned_content(session, file_directory=file_directory)
    print(
        f"Started a new data epoch. Purged accounts: {account_count}. Orphaned files: {file_count}."
    )


if __name__ == "__main__":
    main()
