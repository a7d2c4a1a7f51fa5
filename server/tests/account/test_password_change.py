import pytest

from tests.support.accounts import log_in
from tests.support.api_user import PASSWORD, log_in_second_device
from tests.support.responses import get_error

NEW_PASSWORD = "a new password"


def change_password(user, **fields):
    body = {"password": PASSWORD, "newPassword": NEW_PASSWORD, **fields}
    return user.send_request("POST", "/account/password", body)


def test_only_the_new_password_signs_in(client, user):
    change_password(user)

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, user.email, PASSWORD).status_code == 401


def test_requesting_device_stays_signed_in(user):
    change_password(user)

    assert user.send_request("GET", "/sync/pull").status_code == 200


def test_other_devices_are_signed_out(user):
    second_device = log_in_second_device(user)

    change_password(user)

    assert get_error(second_device.send_request("GET", "/sync/pull")) == (401, "session_revoked")


def test_incorrect_password_is_refused(user):
    assert get_error(change_password(user, password="incorrect")) == (403, "incorrect_password")


@pytest.mark.parametrize("new_password", ["1234567", "ü" * 37])
def test_invalid_new_password_is_refused(user, new_password):
    assert get_error(change_password(user, newPassword=new_password)) == (422, "invalid_value")
