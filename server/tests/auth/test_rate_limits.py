from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from rostrum.auth import rate_limits
from rostrum.core.clock import get_current_time
from rostrum.main import create_app
from tests.support.accounts import log_in, request_deletion
from tests.support.clubs import join_club
from tests.support.responses import get_error


def fail_logins(client, email, failure_count):
    for _ in range(failure_count):
        assert log_in(client, email, "incorrect").status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_login_is_limited_after_ten_failures(client, user, failure_count, expected_status):
    fail_logins(client, user.email, failure_count)

    assert log_in(client, user.email).status_code == expected_status


def test_refusal_names_the_limit_and_the_delay(client, user, monkeypatch):
    now = get_current_time()
    monkeypatch.setattr(rate_limits, "get_current_time", lambda: now)
    fail_logins(client, user.email, 10)

    response = log_in(client, user.email)

    assert response.headers["retry-after"] == "900"
    assert response.json()["message"] == "limit of 10 password attempts reached, retry in 900 s"


def test_limit_ends_after_fifteen_minutes(client, user, monkeypatch):
    fail_logins(client, user.email, 10)
    later_time = get_current_time() + timedelta(minutes=15)
    monkeypatch.setattr(rate_limits, "get_current_time", lambda: later_time)

    assert log_in(client, user.email).status_code == 200


def test_successful_logins_are_not_counted(client, user):
    assert {log_in(client, user.email).status_code for _ in range(11)} == {200}


def test_failures_from_another_address_do_not_lock_the_user_out(client, user):
    other_client = TestClient(client.app, "https://testserver", client=("192.0.2.1", 0))
    fail_logins(other_client, user.email, 10)

    assert log_in(client, user.email).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(99, 200), (100, 429)])
def test_address_is_limited_after_a_hundred_failures(client, user, failure_count, expected_status):
    for index in range(failure_count):
        fail_logins(client, f"unknown{index}@example.com", 1)

    assert log_in(client, user.email).status_code == expected_status


def test_limit_is_shared_by_all_app_instances(settings, client, user):
    fail_logins(client, user.email, 10)

    with TestClient(create_app(settings), "https://testserver") as second_client:
        assert log_in(second_client, user.email).status_code == 429


def test_parallel_guesses_cannot_exceed_the_limit(client, user):
    with ThreadPoolExecutor(25) as executor:
        responses = executor.map(lambda _: log_in(client, user.email, "incorrect"), range(25))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 15}


def test_invite_codes_are_limited_after_ten_failures(club, user):
    for _ in range(10):
        join_club(user, "incorrect")

    assert get_error(join_club(user, club.get_invite_code())) == (429, "rate_limited")


def test_account_routes_are_limited_after_ten_incorrect_passwords(user):
    for _ in range(10):
        request_deletion(user, "incorrect")

    assert get_error(request_deletion(user)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("client_address", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_clients_are_grouped_by_prefix(client_address, expected_network):
    assert rate_limits.get_client_network(client_address) == expected_network
