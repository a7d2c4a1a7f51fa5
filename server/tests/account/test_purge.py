from functools import partial
from unittest.mock import Mock

import pytest
from sqlalchemy import Uuid, exists, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from rostrum.account import purge
from rostrum.account.user_references import list_user_columns
from rostrum.auth.rate_limits import hash_account
from rostrum.models.accounts import User
from rostrum.models.base import Model
from tests.support import accounts
from tests.support.account_data import fill_account, insert_club_records, insert_personal_records
from tests.support.accounts import request_deletion
from tests.support.api_user import register_user
from tests.support.clubs import leave_club
from tests.support.database import find_tables_containing
from tests.support.devices import register_device
from tests.support.files import get_file_id, has_content, upload_photo
from tests.support.responses import get_error

TABLES = Model.metadata.sorted_tables


@pytest.fixture
def run_purge(session, settings, mail_sender):
    """Starts without the accounts that earlier tests marked for deletion."""
    run_purge = partial(accounts.run_purge, session, settings, mail_sender)
    run_purge()
    return run_purge


def test_filled_account_covers_every_column_that_refers_to_a_user(session, user):
    fill_account(user)

    uncovered_columns = [
        str(column)
        for table in TABLES
        for column in list_user_columns(table)
        if not session.scalar(select(exists().where(column == user.id)))
    ]

    assert uncovered_columns == []


def test_no_column_can_refer_to_a_user_without_a_foreign_key():
    """The purge follows foreign keys. A column may be listed here only if it holds no user id."""
    undeclared_columns = {
        str(column)
        for table in TABLES
        for column in table.columns
        if isinstance(column.type, Uuid) and column.name != "id" and not column.foreign_keys
    }

    assert undeclared_columns == {
        "laps.session_id",
        "outbox_entries.message_id",
        "tombstones.parent_id",
        "tombstones.record_id",
    }


def test_purge_leaves_neither_id_nor_email_in_any_table(session, user, run_purge):
    fill_account(user)
    request_deletion(user)

    run_purge()

    values = [user.id, user.email, hash_account(user.id), hash_account(user.email)]
    assert [find_tables_containing(session, value) for value in values] == [[], [], [], []]


def test_purge_deletes_gear_with_its_photo(session, settings, user, run_purge):
    photo_path = upload_photo(user)
    gear_item = user.insert_record("gearItems", photoPath=photo_path)
    request_deletion(user)

    run_purge()

    assert find_tables_containing(session, gear_item["id"]) == []
    assert find_tables_containing(session, get_file_id(photo_path)) == []
    assert not has_content(settings, photo_path)


def test_purge_deletes_device_tokens(session, user, run_purge):
    token = register_device(user)
    request_deletion(user)

    run_purge()

    assert find_tables_containing(session, token) == []


def test_purge_deletes_the_files_of_a_club_without_another_member(settings, club, run_purge):
    path = upload_photo(club.admin, clubId=club.id)
    request_deletion(club.admin)

    run_purge()

    assert not has_content(settings, path)


def test_data_of_another_user_is_unchanged(settings, user, other_user, run_purge):
    fill_account(user)
    fill_account(other_user)
    records = other_user.pull_page()["records"]
    request_deletion(user)

    run_purge()

    assert other_user.pull_page()["records"] == records
    assert has_content(settings, records["gearItems"][0]["photoPath"])


def test_members_receive_the_club_content_without_its_author(user, run_purge):
    second_admin = insert_club_records(user)
    request_deletion(user)
    cursor = second_admin.pull_page()["cursor"]

    run_purge()

    records = second_admin.pull_page(cursor)["records"]
    (message,), (entry,) = records["messages"], records["ledgerEntries"]
    assert (message["authorId"], message["text"]) == (None, "Track is dry")
    assert (entry["createdBy"], entry["amount"]) == (None, "40.00")


def test_club_document_stays_readable(user, run_purge):
    second_admin = insert_club_records(user)
    request_deletion(user)

    run_purge()

    (document,) = second_admin.pull_records("clubDocuments")
    assert second_admin.send_request("GET", f"/{document['path']}").status_code == 200


def test_content_in_a_club_left_earlier_is_anonymized(club, member, run_purge):
    member.insert_record("messages", clubId=club.id)
    leave_club(member, club)
    request_deletion(member)

    run_purge()

    assert club.admin.pull_records("messages")[0]["authorId"] is None


def test_token_reports_the_deletion_after_the_purge(user, run_purge):
    request_deletion(user)

    run_purge()

    assert get_error(user.send_request("GET", "/sync/pull")) == (401, "account_deleted")


def test_address_can_register_again_with_an_empty_account(client, user, run_purge):
    insert_personal_records(user)
    request_deletion(user)
    run_purge()

    records = register_user(client, email=user.email).pull_page()["records"]

    assert [table for table, rows in records.items() if rows] == ["users"]


def test_repeated_purge_sends_one_confirmation_mail(user, mail_sender, run_purge):
    request_deletion(user)

    run_purge()
    run_purge()

    subjects = [mail["subject"] for mail in mail_sender.list_mails(user.email)]
    assert subjects == ["Your Rostrum account is deleted"]


def test_mail_outage_does_not_delay_the_purge(session, user, mail_sender, run_purge, monkeypatch):
    request_deletion(user)
    monkeypatch.setattr(mail_sender, "send_mail", Mock(side_effect=TimeoutError))

    run_purge()

    assert find_tables_containing(session, user.email) == []


def test_interrupted_purge_is_completed_by_the_next_run(
    session, user, mail_sender, run_purge, monkeypatch
):
    fill_account(user)
    request_deletion(user)
    monkeypatch.setattr(mail_sender, "send_mail", Mock(side_effect=[SystemExit, None]))
    with pytest.raises(SystemExit):
        run_purge()
    session.rollback()

    run_purge()

    assert find_tables_containing(session, user.id) == []


@pytest.mark.parametrize("error", [SQLAlchemyError, ValueError])
def test_failing_account_does_not_delay_the_next(
    session, user, other_user, run_purge, monkeypatch, error
):
    request_deletion(user)
    request_deletion(other_user)
    monkeypatch.setattr(purge, "delete_attempts", Mock(side_effect=[error, None]))

    run_purge()

    assert session.get(User, other_user.id) is None


def test_account_claimed_by_another_worker_is_skipped(session, user, mail_sender, run_purge):
    request_deletion(user)

    with Session(session.bind) as other_session:
        other_session.get_one(User, user.id, with_for_update=True)
        run_purge()

    assert mail_sender.list_mails(user.email) == []
