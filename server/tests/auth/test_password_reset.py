from unittest.mock import Mock
from uuid import uuid4

import pytest

from rostrum.auth import password_reset
from tests.support.accounts import (
    log_in,
    parse_reset_code,
    request_deletion,
    request_password_reset,
)
from tests.support.api_user import PASSWORD
from tests.support.database import find_tables_containing
from tests.support.responses import get_error

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_code(client, mail_sender):
    def request_code(user):
        request_password_reset(client, user.email).raise_for_status()
        return parse_reset_code(mail_sender.list_mails(user.email)[-1]["body"])

    return request_code


def confirm_reset(user, code, password=NEW_PASSWORD):
    body = {"email": user.email, "code": code, "password": password}
    return user.client.post("/auth/password-reset/confirm", json=body)


def test_mailed_code_replaces_the_password(client, user, request_code):
    confirm_reset(user, request_code(user))

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, user.email, PASSWORD).status_code == 401


def test_reset_signs_out_every_device(user, request_code):
    confirm_reset(user, request_code(user))

    assert get_error(user.send_request("GET", "/sync/pull")) == (401, "session_revoked")


def test_request_ignores_email_case_and_surrounding_spaces(client, user, mail_sender):
    request_password_reset(client, f" {user.email.upper()} ")

    assert len(mail_sender.list_mails(user.email)) == 1


def test_unknown_address_gets_no_mail(client, mail_sender):
    email = f"{uuid4()}@example.com"

    request_password_reset(client, email)

    assert mail_sender.list_mails(email) == []


@pytest.mark.parametrize("is_registered", [True, False])
def test_any_address_gets_three_requests_an_hour(client, user, is_registered):
    email = user.email if is_registered else f"{uuid4()}@example.com"

    statuses = [request_password_reset(client, email).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_mail_outage_does_not_reveal_the_address(client, user, mail_sender, monkeypatch):
    monkeypatch.setattr(mail_sender, "send_mail", Mock(side_effect=ConnectionRefusedError))

    assert request_password_reset(client, user.email).status_code == 204


def test_code_is_single_use(user, request_code):
    code = request_code(user)
    confirm_reset(user, code)

    assert get_error(confirm_reset(user, code)) == (403, "invalid_reset_code")


def test_expired_code_is_refused(user, request_code, monkeypatch):
    monkeypatch.setattr(password_reset, "CODE_LIFETIME_MINUTES", 0)

    assert get_error(confirm_reset(user, request_code(user))) == (403, "invalid_reset_code")


def test_new_code_invalidates_the_previous_one(user, request_code):
    previous_code = request_code(user)
    request_code(user)

    assert confirm_reset(user, previous_code).status_code == 403


def test_password_change_invalidates_the_code(user, request_code):
    code = request_code(user)
    body = {"password": PASSWORD, "newPassword": NEW_PASSWORD}
    user.send_request("POST", "/account/password", body)

    assert confirm_reset(user, code).status_code == 403


def test_code_of_another_user_is_refused(user, other_user, request_code):
    request_code(user)

    assert confirm_reset(user, request_code(other_user)).status_code == 403


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 403)])
def test_code_allows_five_guesses(user, request_code, failure_count, expected_status):
    code = request_code(user)
    for _ in range(failure_count):
        confirm_reset(user, "incorrect")

    assert confirm_reset(user, code).status_code == expected_status


def test_invalid_new_password_keeps_the_code_valid(user, request_code):
    code = request_code(user)
    confirm_reset(user, code, password="short")

    assert confirm_reset(user, code).status_code == 204


def test_code_is_not_stored_in_plaintext(session, user, request_code):
    assert "password_reset_codes" not in find_tables_containing(session, request_code(user))


def test_deleted_account_gets_no_code(client, user, mail_sender):
    request_deletion(user)

    request_password_reset(client, user.email)

    assert mail_sender.list_mails(user.email) == []
