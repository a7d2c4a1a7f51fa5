from datetime import timedelta

import pytest

from rostrum.auth.tokens import TOKEN_LIFETIMES
from rostrum.models.accounts import User
from tests.support.accounts import log_in, refresh_tokens, request_deletion
from tests.support.api_user import log_in_second_device
from tests.support.clubs import create_club, join_club, leave_club
from tests.support.concurrency import run_concurrently
from tests.support.database import find_tables_containing
from tests.support.live import open_live_socket
from tests.support.responses import get_error


def test_request_sets_deletion_requested_at(session, user):
    request_deletion(user)

    assert session.get_one(User, user.id).deletion_requested_at is not None


def test_incorrect_password_keeps_the_account(user):
    response = request_deletion(user, "incorrect")

    assert get_error(response) == (403, "incorrect_password")
    assert user.pull_records("users")[0]["deletionRequestedAt"] is None


def test_request_repeated_after_a_lost_response_reports_the_deletion(user):
    request_deletion(user)

    assert get_error(request_deletion(user)) == (401, "account_deleted")


def test_expired_token_of_another_device_reports_the_deletion(user, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(seconds=-1))
    second_device = log_in_second_device(user)

    request_deletion(user)

    assert get_error(second_device.send_request("GET", "/sync/pull")) == (401, "account_deleted")


def test_refresh_reports_the_deletion(client, user):
    request_deletion(user)

    response = refresh_tokens(client, user.refresh_token)

    assert get_error(response) == (401, "account_deleted")


def test_request_closes_the_socket_of_another_device(user):
    with open_live_socket(log_in_second_device(user)) as socket:
        request_deletion(user)

        # A change event for the user's record can precede the close frame.
        assert any(socket.receive()["type"] == "websocket.close" for _ in range(2))


def test_deleted_account_cannot_sign_in(client, user):
    request_deletion(user)

    assert get_error(log_in(client, user.email)) == (401, "invalid_credentials")


def test_memberships_end_with_the_request(club, member):
    request_deletion(member)

    assert [record["displayName"] for record in club.admin.pull_records("memberships")] == ["Alex"]


def test_club_without_another_member_is_deleted(session, club):
    request_deletion(club.admin)

    assert find_tables_containing(session, club.id) == []


@pytest.mark.usefixtures("member")
def test_last_admin_is_refused(club):
    assert get_error(request_deletion(club.admin)) == (409, "last_admin")


@pytest.mark.usefixtures("member")
def test_password_is_checked_before_the_last_admin_rule(club):
    assert get_error(request_deletion(club.admin, "incorrect")) == (403, "incorrect_password")


def test_refused_request_keeps_every_club(user):
    clubs = [create_club(user) for _ in range(3)]
    clubs[1].add_member()

    request_deletion(user)

    assert len(user.pull_records("clubs")) == 3


def test_last_admin_can_retry_after_choosing_a_successor(club, member):
    request_deletion(club.admin)
    club.change_role(member, "admin")

    assert request_deletion(club.admin).status_code == 204


@pytest.mark.usefixtures("member")
def test_concurrent_deletion_and_leaving_keep_one_admin(session, club):
    second_admin = club.add_member("admin")

    responses = run_concurrently(
        session,
        f"club:{club.id}",
        lambda: request_deletion(club.admin),
        lambda: leave_club(second_admin, club),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_concurrent_join_leaves_no_membership(session, club, user):
    invite_code = club.get_invite_code()

    run_concurrently(
        session,
        f"user:{user.id}",
        lambda: request_deletion(user),
        lambda: join_club(user, invite_code),
    )

    assert len(club.admin.pull_records("memberships")) == 1
