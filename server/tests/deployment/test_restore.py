"""`python -m rostrum.restore`, on a copy of a database made before an account was deleted."""

from dataclasses import dataclass, replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from sqlalchemy.orm import Session

from dev_server.databases import prepare_database
from dev_server.settings import build_settings
from rostrum.main import create_app
from tests.support.account_data import insert_personal_records
from tests.support.accounts import request_deletion
from tests.support.api_user import ApiUser, log_in_second_device, register_user
from tests.support.clubs import create_club
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.database import find_tables_containing
from tests.support.files import has_content, upload_photo
from tests.support.processes import build_environment, start_module
from tests.support.responses import get_error


@dataclass
class History:
    """What happened on the original database."""

    deleted_admin: ApiUser
    deleted_admin_path: str
    member: ApiUser
    member_path: str
    member_cursor: str
    later_user: ApiUser
    later_path: str


def open_client(settings):
    return TestClient(create_app(settings), "https://testserver")


def copy_database(engine, source_url, target_url):
    quote = engine.dialect.identifier_preparer.quote
    source, target = (quote(make_url(url).database) for url in (source_url, target_url))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {target} WITH (FORCE)")
        connection.exec_driver_sql(f"CREATE DATABASE {target} TEMPLATE {source}")


def run_restore(settings, log_path):
    environment = build_environment(settings)
    with start_module(["rostrum.restore"], environment=environment, log_path=log_path) as process:
        return process.wait(TIMEOUT_SECONDS), log_path.read_text()


@pytest.fixture(scope="module")
def backup_settings(tmp_path_factory):
    settings = build_settings("_pytest_backup")
    settings.file_directory = tmp_path_factory.mktemp("restored_files")
    return settings


@pytest.fixture(scope="module")
def history(client, backup_settings):
    settings = build_settings("_pytest_original")
    settings.file_directory = backup_settings.file_directory
    prepare_database(settings.database_url, reset=True)
    original_client = open_client(settings)

    with original_client:
        club = create_club(register_user(original_client))
        member = club.add_member(displayName="First")
        club.add_member(displayName="Second")
        insert_personal_records(club.admin)
        club.insert_record("messages")
        member.insert_record("cars", name="Before the backup")
        deleted_admin_path, member_path = upload_photo(club.admin), upload_photo(member)

    copy_database(client.app.state.engine, settings.database_url, backup_settings.database_url)

    with original_client:
        club.change_role(member, "admin")
        request_deletion(club.admin).raise_for_status()
        member.insert_record("cars", name="After the backup")
        return History(
            deleted_admin=club.admin,
            deleted_admin_path=deleted_admin_path,
            member=member,
            member_path=member_path,
            member_cursor=member.pull_page()["cursor"],
            later_user=register_user(original_client),
            later_path=upload_photo(member),
        )


@pytest.fixture(scope="module")
def restored_client(history, backup_settings, tmp_path_factory):
    exit_code, output = run_restore(
        backup_settings, tmp_path_factory.mktemp("logs") / "restore.log"
    )
    assert exit_code == 0, output
    with open_client(backup_settings) as client:
        yield client


@pytest.fixture
def restored_member(history, restored_client):
    return log_in_second_device(replace(history.member, client=restored_client))


def test_account_deleted_after_the_backup_stays_deleted(history, restored_client):
    with Session(restored_client.app.state.engine) as session:
        assert find_tables_containing(session, history.deleted_admin.id) == []
        assert find_tables_containing(session, history.deleted_admin.email) == []


@pytest.mark.usefixtures("restored_client")
def test_only_files_of_the_restored_accounts_remain(history, backup_settings):
    paths = [history.member_path, history.deleted_admin_path, history.later_path]

    assert [has_content(backup_settings, path) for path in paths] == [True, False, False]


def test_earliest_member_succeeds_a_deleted_last_admin(restored_member):
    memberships = restored_member.pull_records("memberships")

    roles = {membership["displayName"]: membership["role"] for membership in memberships}

    assert roles == {"First": "admin", "Second": "member"}


def test_earlier_cursor_pulls_from_the_start(history, restored_member):
    cars = restored_member.pull_page(history.member_cursor)["records"]["cars"]

    assert [car["name"] for car in cars] == ["Before the backup"]


@pytest.mark.parametrize("user_name", ["member", "later_user"])
def test_earlier_token_is_invalid_without_reporting_a_deletion(history, restored_client, user_name):
    response = restored_client.get("/sync/pull", headers=getattr(history, user_name).auth_headers)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.usefixtures("restored_client")
def test_repeated_restore_deletes_nothing(backup_settings, tmp_path):
    result = run_restore(backup_settings, tmp_path / "restore.log")

    assert result == (0, "Started a new data epoch. Purged accounts: 0. Orphaned files: 0.\n")


def test_restore_requires_the_file_directory(backup_settings, tmp_path):
    settings = backup_settings.model_copy(update={"file_directory": tmp_path / "missing"})

    exit_code, output = run_restore(settings, tmp_path / "restore.log")

    assert exit_code == 1
    assert "FILE_DIRECTORY" in output
