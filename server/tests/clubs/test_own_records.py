"""What a plain member may do with their own tasks, answers, messages and files."""

import pytest

from tests.support.clubs import create_club
from tests.support.factories import build_record
from tests.support.files import upload_photo


def push_update(user, table, record, **fields):
    payload = {"id": record["id"], "clubId": record["clubId"], **fields}
    result = user.push_change(table, "update", payload)
    return result.get("code", result["status"])


@pytest.mark.parametrize(
    ("fields", "expected_outcome"),
    [
        ({"status": "doing"}, "applied"),
        ({"status": "done", "title": "Renamed"}, "forbidden"),
        ({"assigneeId": None}, "forbidden"),
        ({"dueDate": "2030-01-01"}, "forbidden"),
    ],
)
def test_assignee_can_change_only_the_status(club, member, fields, expected_outcome):
    task = club.insert_record("clubTasks", assigneeId=member.id)

    assert push_update(member, "clubTasks", task, **fields) == expected_outcome


def test_assignee_cannot_delete_the_task(club, member):
    task = club.insert_record("clubTasks", assigneeId=member.id)

    assert member.push_change("clubTasks", "delete", task)["code"] == "forbidden"


def test_member_can_take_an_unassigned_task(club, member):
    task = club.insert_record("clubTasks")

    assert push_update(member, "clubTasks", task, assigneeId=member.id) == "applied"


def test_member_cannot_take_an_assigned_task(club, member):
    task = club.insert_record("clubTasks", assigneeId=club.admin.id)

    assert push_update(member, "clubTasks", task, assigneeId=member.id) == "forbidden"


def test_member_cannot_assign_a_task_to_another_member(club, member):
    task = club.insert_record("clubTasks")

    assert push_update(member, "clubTasks", task, assigneeId=club.admin.id) == "forbidden"


def test_member_cannot_edit_a_task_while_taking_it(club, member):
    task = club.insert_record("clubTasks")

    assert push_update(member, "clubTasks", task, assigneeId=member.id, title="Mow") == "forbidden"


def test_task_for_a_non_member_is_unassigned(club, user):
    club.insert_record("clubTasks", assigneeId=user.id)

    assert club.admin.pull_records("clubTasks")[0]["assigneeId"] is None


def test_member_can_change_their_answer(club, member):
    event = club.insert_record("clubEvents")
    rsvp = member.insert_record("rsvps", clubId=club.id, clubEventId=event["id"])

    assert push_update(member, "rsvps", rsvp, answer="no") == "applied"


def test_member_has_one_answer_per_event(club, member):
    event = club.insert_record("clubEvents")
    member.insert_record("rsvps", clubId=club.id, clubEventId=event["id"], answer="yes")

    member.insert_record("rsvps", clubId=club.id, clubEventId=event["id"], answer="no")

    assert [rsvp["answer"] for rsvp in member.pull_records("rsvps")] == ["no"]


def test_member_cannot_post_as_another_member(club, member):
    member.insert_record("messages", clubId=club.id, authorId=club.admin.id)

    assert member.pull_records("messages")[0]["authorId"] == member.id


def test_author_can_delete_their_message(club, member):
    message = member.insert_record("messages", clubId=club.id)

    assert member.push_change("messages", "delete", message)["status"] == "applied"


def test_removed_author_cannot_delete_their_message(club, member):
    message = member.insert_record("messages", clubId=club.id)
    club.remove_member(member)

    assert member.push_change("messages", "delete", message)["code"] == "forbidden"


def test_removed_uploader_cannot_download_their_file(club, member):
    path = upload_photo(member, clubId=club.id)
    club.remove_member(member)

    assert member.send_request("GET", f"/{path}").status_code == 404


def test_personal_file_cannot_be_posted_to_a_club(club, member):
    message = build_record("messages", clubId=club.id, photoPath=upload_photo(member))

    assert member.push_change("messages", "insert", message)["code"] == "file_not_found"


def test_club_id_of_an_own_club_grants_no_access_to_a_record(club, member):
    event = club.insert_record("clubEvents")
    own_club = create_club(member)

    assert push_update(member, "clubEvents", event, clubId=own_club.id, title="Mine") == "forbidden"
