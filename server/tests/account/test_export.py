import json
import os
import tracemalloc
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

from rostrum.account import export
from tests.support.account_data import fill_account, insert_personal_records
from tests.support.factories import build_image
from tests.support.files import get_file_id, upload_photo

MEGABYTE = 1024 * 1024


def download_archive(user):
    response = user.send_request("GET", "/account/export").raise_for_status()
    return ZipFile(BytesIO(response.content))


def download_records(user):
    return json.loads(download_archive(user).read("records.json"))


def test_export_is_an_uncached_zip_attachment(user):
    headers = user.send_request("GET", "/account/export").headers

    assert (headers["content-type"], headers["cache-control"]) == ("application/zip", "no-store")
    assert headers["content-disposition"].startswith('attachment; filename="rostrum-export-')


def test_export_holds_the_personal_records_that_pull_returns(user):
    insert_personal_records(user)

    assert download_records(user) == user.pull_page()["records"]


def test_export_covers_every_table_that_refers_to_a_user(user):
    fill_account(user)

    empty_tables = [table for table, records in download_records(user).items() if not records]

    assert empty_tables == ["clubEvents"]


def test_export_holds_gear_with_its_photo(user):
    user.insert_record("gearItems", photoPath=upload_photo(user))

    (gear_item,) = download_records(user)["gearItems"]

    assert download_archive(user).read(f"{gear_item['photoPath']}.jpg") == build_image()


def test_export_holds_only_the_users_own_club_content(club, member):
    own_path = upload_photo(member, clubId=club.id)
    member.insert_record("messages", clubId=club.id, text="Mine", photoPath=own_path)
    club.insert_record("messages", photoPath=upload_photo(club.admin, clubId=club.id))

    assert [message["text"] for message in download_records(member)["messages"]] == ["Mine"]
    assert download_archive(member).namelist() == ["records.json", f"{own_path}.jpg"]


def test_export_omits_a_ledger_that_the_user_may_no_longer_read(club):
    treasurer = club.add_member("treasurer")
    treasurer.insert_record("ledgerEntries", clubId=club.id)

    club.change_role(treasurer, "member")

    assert download_records(treasurer)["ledgerEntries"] == []


def test_export_skips_a_file_without_content(settings, user):
    (settings.file_directory / get_file_id(upload_photo(user))).unlink()

    assert download_archive(user).namelist() == ["records.json"]


def test_download_holds_no_database_connection(client, user, monkeypatch):
    def stream_connection_count(_):
        yield str(client.app.state.engine.pool.checkedout())

    monkeypatch.setattr(export, "stream_zip", stream_connection_count)

    assert user.send_request("GET", "/account/export").text == "0"


def test_memory_use_is_far_below_the_size_of_one_file(session, settings, user):
    user.upload_file(b"%PDF-" + os.urandom(19 * MEGABYTE) + b"%%EOF").raise_for_status()

    tracemalloc.start()
    chunks = export.export_account(
        session, user_id=UUID(user.id), file_directory=settings.file_directory
    )
    archive_bytes = sum(len(chunk) for chunk in chunks)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert archive_bytes > 19 * MEGABYTE
    assert peak_bytes < 5 * MEGABYTE
