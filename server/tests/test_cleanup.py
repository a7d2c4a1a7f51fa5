from datetime import timedelta

import pytest
from sqlalchemy import update

from rostrum import expiry
from rostrum.auth.rate_limits import hash_account
from rostrum.files.cleanup import delete_discarded_files, discard_unreferenced_files
from rostrum.models.accounts import AuthSession, PasswordResetCode
from rostrum.models.files import StoredFile
from rostrum.models.rate_limits import RateLimitAttempt
from rostrum.models.sync import IdempotencyKey
from tests.support.account_data import insert_unsynced_rows
from tests.support.accounts import log_in
from tests.support.database import find_tables_containing
from tests.support.files import get_file_id, has_content, upload_photo


def backdate_rows(session, column, condition, age):
    session.execute(update(column.class_).where(condition).values({column: column - age}))
    session.commit()


@pytest.fixture
def run_cleanup_after(session, settings):
    def run_cleanup_after(path, *, days):
        is_file = StoredFile.id == get_file_id(path)
        backdate_rows(session, StoredFile.last_referenced_at, is_file, timedelta(days=days))
        discard_unreferenced_files(session)
        delete_discarded_files(session, file_directory=settings.file_directory)

    return run_cleanup_after


@pytest.mark.parametrize(("days", "is_kept"), [(30, True), (31, False)])
def test_unreferenced_file_is_kept_for_thirty_days(
    settings, user, run_cleanup_after, days, is_kept
):
    path = upload_photo(user)

    run_cleanup_after(path, days=days)

    assert has_content(settings, path) == is_kept


def test_file_in_a_list_of_photos_is_kept(settings, user, run_cleanup_after):
    path = upload_photo(user)
    user.insert_record("cars", photoPaths=[upload_photo(user), path])

    run_cleanup_after(path, days=400)

    assert has_content(settings, path)


def test_file_of_a_club_document_is_kept(settings, club, run_cleanup_after):
    path = upload_photo(club.admin, clubId=club.id)
    club.insert_record("clubDocuments", path=path)

    run_cleanup_after(path, days=400)

    assert has_content(settings, path)


@pytest.mark.parametrize(("days", "is_kept"), [(30, True), (31, False)])
def test_retention_starts_when_the_last_reference_ends(
    settings, user, run_cleanup_after, days, is_kept
):
    path = upload_photo(user)
    gear_item = user.insert_record("gearItems", photoPath=path)
    run_cleanup_after(path, days=400)
    user.push_change("gearItems", "delete", {"id": gear_item["id"]})

    run_cleanup_after(path, days=days)

    assert has_content(settings, path) == is_kept


@pytest.mark.parametrize(
    ("column", "age", "is_kept"),
    [
        (PasswordResetCode.expires_at, timedelta(minutes=10), True),
        (PasswordResetCode.expires_at, timedelta(minutes=16), False),
        (IdempotencyKey.created_at, timedelta(days=89), True),
        (IdempotencyKey.created_at, timedelta(days=91), False),
        (AuthSession.refreshed_at, timedelta(days=364), True),
        (AuthSession.refreshed_at, timedelta(days=366), False),
    ],
    ids=str,
)
def test_row_is_deleted_after_its_lifetime(session, user, column, age, is_kept):
    insert_unsynced_rows(user)
    backdate_rows(session, column, column.class_.user_id == user.id, age)

    expiry.delete_expired_rows(session)

    assert (column.table.name in find_tables_containing(session, user.id)) == is_kept


@pytest.mark.parametrize(("minutes", "is_kept"), [(10, True), (16, False)])
def test_failed_attempt_is_deleted_after_its_window(client, session, user, minutes, is_kept):
    log_in(client, user.email, "incorrect")
    account_hash = hash_account(user.email)
    is_attempt = RateLimitAttempt.account_hash == account_hash
    backdate_rows(session, RateLimitAttempt.expires_at, is_attempt, timedelta(minutes=minutes))

    expiry.delete_expired_rows(session)

    assert bool(find_tables_containing(session, account_hash)) == is_kept
