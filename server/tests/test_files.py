from unittest.mock import Mock
from uuid import uuid4

import pytest

from rostrum.files import service
from tests.support.factories import build_image
from tests.support.files import get_file_id, upload_photo
from tests.support.responses import get_error

PDF = b"%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n"
JPEG = build_image("JPEG")
PNG = build_image("PNG")
# The signature and the IHDR chunk, then the IEND chunk.
PNG_WITHOUT_PIXELS = PNG[:33] + PNG[-12:]


def download_file(user, path):
    return user.send_request("GET", f"/{path}")


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [(PDF, "application/pdf"), (JPEG, "image/jpeg"), (PNG, "image/png")],
    ids=["pdf", "jpeg", "png"],
)
def test_upload_is_served_with_its_detected_type(user, content, expected_type):
    path = user.upload_file(content).json()["path"]

    response = download_file(user, path)

    assert (response.content, response.headers["content-type"]) == (content, expected_type)


def test_file_of_another_user_is_not_found(user, other_user):
    path = upload_photo(other_user)

    assert download_file(user, path).status_code == 404


def test_repeated_upload_keeps_the_first_content(user):
    file_id = str(uuid4())
    user.upload_file(JPEG, id=file_id)

    path = user.upload_file(PNG, id=file_id).json()["path"]

    assert download_file(user, path).content == JPEG


def test_file_id_of_another_user_is_refused(user, other_user):
    file_id = str(uuid4())
    other_user.upload_file(id=file_id)

    assert user.upload_file(id=file_id).status_code == 409


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"<html></html>", "unsupported_file_type", id="html"),
        pytest.param(b"", "unsupported_file_type", id="empty"),
        pytest.param(build_image("GIF"), "unsupported_file_type", id="gif"),
        pytest.param(JPEG[:-200], "corrupt_file", id="truncated-jpeg"),
        pytest.param(PNG[:-30], "corrupt_file", id="truncated-png"),
        pytest.param(PNG_WITHOUT_PIXELS, "corrupt_file", id="png-without-pixels"),
        pytest.param(PDF[:-7], "corrupt_file", id="truncated-pdf"),
        pytest.param(PDF.ljust(20 * 1024 * 1024 + 1), "request_too_large", id="oversized"),
    ],
)
def test_invalid_file_is_refused(user, content, expected_code):
    assert user.upload_file(content).json()["code"] == expected_code


def test_upload_over_the_account_quota_is_refused(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_ACCOUNT_BYTES", len(JPEG))
    user.upload_file(JPEG)

    assert user.upload_file(JPEG).json()["code"] == "quota_exceeded"


def test_file_without_content_is_not_found(settings, user):
    path = upload_photo(user)
    (settings.file_directory / get_file_id(path)).unlink()

    assert get_error(download_file(user, path)) == (404, "file_not_found")


def test_failed_write_leaves_no_partial_content(settings, user, monkeypatch):
    file_id = str(uuid4())
    monkeypatch.setattr(service.os, "fsync", Mock(side_effect=OSError("disk is full")))

    with pytest.raises(OSError, match="disk is full"):
        user.upload_file(id=file_id)

    assert not (settings.file_directory / file_id).exists()
