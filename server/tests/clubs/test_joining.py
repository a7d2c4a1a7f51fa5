import re

import pytest

from rostrum.clubs import invite_codes
from tests.support.clubs import build_club, create_club, join_club
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


def test_creation_returns_the_record_that_pull_returns(user):
    response = user.send_request("POST", "/clubs", build_club())

    assert user.pull_records("clubs") == [response.json()]


def test_creator_is_the_admin(club):
    (membership,) = club.admin.pull_records("memberships")

    assert (membership["displayName"], membership["role"]) == ("Alex", "admin")


def test_repeated_creation_adds_nothing(club):
    response = club.admin.send_request("POST", "/clubs", build_club(id=club.id))

    assert response.status_code == 201
    assert len(club.admin.pull_records("memberships")) == 1


def test_id_of_another_club_is_refused(club, user):
    response = user.send_request("POST", "/clubs", build_club(id=club.id))

    assert get_error(response) == (409, "club_id_taken")


@pytest.mark.parametrize("fields", [{"name": " "}, {"name": "x" * 121}, {"currency": "euro"}])
def test_invalid_club_is_refused(user, fields):
    response = user.send_request("POST", "/clubs", build_club(**fields))

    assert get_error(response) == (422, "invalid_value")


def test_invite_codes_have_eight_characters_and_no_look_alikes():
    codes = [invite_codes.generate_invite_code() for _ in range(200)]

    assert all(re.fullmatch(r"[^0O1IL2Z5S8BUV]{8}", code) for code in codes)


def test_invite_code_of_another_club_is_not_issued_again(club, user, monkeypatch):
    codes = iter([club.get_invite_code(), "AAAA3333"])
    monkeypatch.setattr(invite_codes, "generate_invite_code", lambda: next(codes))

    assert create_club(user).get_invite_code() == "AAAA3333"


def test_pull_omits_the_invite_code(club, member):
    assert club.get_invite_code() not in str(member.pull_page())


def test_pull_omits_the_email_of_another_member(club, member):
    assert club.admin.email not in str(member.pull_page())


def test_join_ignores_case_and_spaces(club, user):
    code = club.get_invite_code().lower()

    assert join_club(user, f" {code[:4]} {code[4:]}\n").json()["id"] == club.id


@pytest.mark.parametrize("invite_code", ["", "ABC", "00000000", "ÄÖÜ🏁"])
def test_unknown_invite_code_is_refused(user, invite_code):
    assert get_error(join_club(user, invite_code)) == (404, "invalid_invite_code")


def test_regeneration_invalidates_the_previous_code(club, user):
    previous_code = club.get_invite_code()

    club.admin.send_request("POST", f"/clubs/{club.id}/invite-code")

    assert join_club(user, previous_code).status_code == 404


def test_repeated_join_keeps_the_role(club):
    join_club(club.admin, club.get_invite_code())

    assert [record["role"] for record in club.admin.pull_records("memberships")] == ["admin"]


def test_joining_brings_the_earlier_records(club, user):
    club.insert_record("messages", text="Welcome")
    cursor = user.pull_page()["cursor"]

    join_club(user, club.get_invite_code())

    assert user.pull_page(cursor)["records"]["messages"][0]["text"] == "Welcome"


def test_twenty_first_club_cannot_be_joined(club, user):
    for _ in range(20):
        create_club(user)

    assert get_error(join_club(user, club.get_invite_code())) == (409, "club_limit_exceeded")


def test_concurrent_creations_cannot_exceed_the_club_limit(session, user):
    for _ in range(19):
        create_club(user)

    def post_club():
        return user.send_request("POST", "/clubs", build_club()).status_code

    assert sorted(run_concurrently(session, f"user:{user.id}", post_club, post_club)) == [201, 409]
