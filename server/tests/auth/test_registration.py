import pytest

from tests.support.accounts import log_in
from tests.support.api_user import build_registration
from tests.support.responses import get_error


def test_new_account_holds_only_its_user_record(user):
    records = user.pull_page()["records"]

    assert [table for table, rows in records.items() if rows] == ["users"]


def test_registration_returns_the_record_that_pull_returns(client):
    body = client.post("/auth/register", json=build_registration()).json()

    page = client.get("/sync/pull", headers={"Authorization": f"Bearer {body['accessToken']}"})

    assert page.json()["records"]["users"] == [body["user"]]


def test_registered_email_is_refused_in_another_case(client, user):
    response = client.post("/auth/register", json=build_registration(email=user.email.upper()))

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "no-at-sign"},
        {"email": "=?utf-8?q?sam?=@example.com"},
        {"password": "1234567"},
        {"password": "ü" * 37},
        {"displayName": " "},
        {"displayName": "a\x00b"},
    ],
)
def test_invalid_registration_is_refused(client, fields):
    response = client.post("/auth/register", json=build_registration(**fields))

    assert get_error(response) == (422, "invalid_value")


def test_login_ignores_email_case_and_surrounding_spaces(client, user):
    assert log_in(client, f" {user.email.upper()} ").json()["user"]["id"] == user.id


@pytest.mark.parametrize("password", ["incorrect", "x" * 100])
def test_login_refuses_an_incorrect_password(client, user, password):
    assert get_error(log_in(client, user.email, password)) == (401, "invalid_credentials")


def test_login_refuses_an_unknown_address(client):
    assert get_error(log_in(client, "unknown@example.com")) == (401, "invalid_credentials")
