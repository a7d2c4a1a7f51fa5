import pytest

from tests.support.clubs import join_club, leave_club
from tests.support.concurrency import run_concurrently
from tests.support.database import find_tables_containing
from tests.support.files import upload_photo
from tests.support.live import open_live_socket
from tests.support.responses import get_error


def test_promotion_brings_the_earlier_ledger(club, member):
    club.insert_record("ledgerEntries", amount="12.50")
    cursor = member.pull_page()["cursor"]

    club.change_role(member, "treasurer")

    assert member.pull_page(cursor)["records"]["ledgerEntries"][0]["amount"] == "12.50"


def test_demotion_removes_the_ledger_scope(club):
    treasurer = club.add_member("treasurer")

    club.change_role(treasurer, "member")

    assert treasurer.pull_page()["scopes"] == [f"club:{club.id}", f"user:{treasurer.id}"]


def test_ledger_route_lists_entries_by_date(club):
    club.insert_record("ledgerEntries", date="2026-05-09", amount="2.00")
    club.insert_record("ledgerEntries", date="2026-05-08", amount="1.10")

    entries = club.admin.send_request("GET", f"/clubs/{club.id}/ledger").json()

    assert [entry["amount"] for entry in entries] == ["1.10", "2.00"]


def test_role_of_a_non_member_cannot_be_changed(club, user):
    assert get_error(club.change_role(user, "admin")) == (404, "member_not_found")


def test_unknown_role_is_refused(club, member):
    assert get_error(club.change_role(member, "owner")) == (422, "invalid_value")


def test_demoted_member_is_notified(club):
    treasurer = club.add_member("treasurer")

    with open_live_socket(treasurer) as socket:
        club.change_role(treasurer, "member")

        assert socket.receive_json() == {"type": "change"}


def test_removed_member_is_notified(club, member):
    with open_live_socket(member) as socket:
        club.remove_member(member)

        assert socket.receive_json() == {"type": "change"}


def test_removed_member_cannot_rejoin_with_the_previous_code(club, member):
    previous_code = club.get_invite_code()

    club.remove_member(member)

    assert get_error(join_club(member, previous_code)) == (404, "invalid_invite_code")


def test_member_who_left_can_rejoin_with_the_same_code(club, member):
    invite_code = club.get_invite_code()

    leave_club(member, club)

    assert join_club(member, invite_code).status_code == 200


def test_leaving_can_be_repeated(club, member):
    leave_club(member, club)

    assert leave_club(member, club).status_code == 204


def test_leaving_unassigns_the_members_tasks(club, member):
    club.insert_record("clubTasks", assigneeId=member.id)
    cursor = club.admin.pull_page()["cursor"]

    leave_club(member, club)

    assert club.admin.pull_page(cursor)["records"]["clubTasks"][0]["assigneeId"] is None


def test_messages_stay_after_their_author_leaves(club, member):
    member.insert_record("messages", clubId=club.id, text="Goodbye")

    leave_club(member, club)

    assert club.admin.pull_records("messages")[0]["text"] == "Goodbye"


def test_new_display_name_reaches_the_other_members(club, member):
    cursor = club.admin.pull_page()["cursor"]

    member.push_change("users", "update", {"id": member.id, "displayName": "Samira"})

    assert club.admin.pull_page(cursor)["records"]["memberships"][0]["displayName"] == "Samira"


@pytest.mark.usefixtures("member")
def test_last_admin_cannot_leave(club):
    assert get_error(leave_club(club.admin, club)) == (409, "last_admin")


def test_last_admin_cannot_be_demoted(club):
    assert get_error(club.change_role(club.admin, "treasurer")) == (409, "last_admin")


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"role": "member"})])
@pytest.mark.usefixtures("member")
def test_only_one_of_two_admins_can_resign_concurrently(session, club, method, body):
    first, second = club.admin, club.add_member("admin")

    responses = run_concurrently(
        session,
        f"club:{club.id}",
        lambda: first.send_request(method, club.get_member_path(first), body),
        lambda: second.send_request(method, club.get_member_path(second), body),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"role": "member"})])
def test_two_admins_cannot_remove_or_demote_each_other(session, club, method, body):
    first, second = club.admin, club.add_member("admin")

    responses = run_concurrently(
        session,
        f"club:{club.id}",
        lambda: first.send_request(method, club.get_member_path(second), body),
        lambda: second.send_request(method, club.get_member_path(first), body),
    )

    assert sorted(response.status_code for response in responses) == [204, 403]


def test_only_member_is_refused_with_keep_club(club):
    path = f"{club.get_member_path(club.admin)}?keepClub=true"

    assert get_error(club.admin.send_request("DELETE", path)) == (409, "only_member")


def test_only_member_deletes_the_club_by_leaving(session, club):
    event = club.insert_record("clubEvents")
    club.insert_record("rsvps", clubEventId=event["id"])
    club.insert_record("ledgerEntries")
    club.insert_record("clubDocuments", path=upload_photo(club.admin, clubId=club.id))

    leave_club(club.admin, club)

    assert find_tables_containing(session, club.id) == []
