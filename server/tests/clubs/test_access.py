"""The access matrix: each kind of user against each club table, operation, file and route."""

from uuid import uuid4

import pytest

from rostrum.sync.tables import SYNCED_TABLES
from tests.support.api_user import register_user
from tests.support.clubs import create_club
from tests.support.factories import INSERT_TIME, build_record
from tests.support.files import upload_photo

ACTORS = ["admin", "treasurer", "member", "removed_member", "non_member"]
MEMBERS = {"admin", "treasurer", "member"}
LEDGER_READERS = {"admin", "treasurer"}
ADMINS = {"admin"}
NOBODY = set()

OPERATIONS = ["pull", "insert", "update", "delete"]
# The actors who may apply each of OPERATIONS to another member's record.
TABLE_ACCESS = {
    "clubs": (MEMBERS, NOBODY, ADMINS, NOBODY),
    "memberships": (MEMBERS, NOBODY, NOBODY, NOBODY),
    "clubEvents": (MEMBERS, ADMINS, ADMINS, ADMINS),
    "rsvps": (MEMBERS, MEMBERS, NOBODY, NOBODY),
    "ledgerEntries": (LEDGER_READERS, LEDGER_READERS, LEDGER_READERS, LEDGER_READERS),
    "clubDocuments": (MEMBERS, ADMINS, ADMINS, ADMINS),
    "clubTasks": (MEMBERS, ADMINS, ADMINS, ADMINS),
    "messages": (MEMBERS, MEMBERS, NOBODY, ADMINS),
}
UPDATED_FIELDS = {
    "clubs": {"name": "Renamed"},
    "memberships": {"role": "member"},
    "clubEvents": {"title": "Renamed"},
    "rsvps": {"answer": "no"},
    "ledgerEntries": {"amount": "9.00"},
    "clubDocuments": {"title": "Renamed"},
    "clubTasks": {"status": "done"},
    "messages": {"photoPath": None},
}
ROUTE_ACCESS = [
    ("GET", "invite-code", None, ADMINS, 200),
    ("POST", "invite-code", None, ADMINS, 200),
    ("GET", "ledger", None, LEDGER_READERS, 200),
    ("PATCH", "members/{member_id}", {"role": "treasurer"}, ADMINS, 204),
    ("PATCH", "members/{actor_id}", {"role": "admin"}, ADMINS, 204),
    ("DELETE", "members/{member_id}", None, ADMINS, 204),
]


@pytest.fixture(params=ACTORS)
def actor_name(request):
    return request.param


@pytest.fixture
def actor(client, club, actor_name):
    """Every actor is also the admin of another club, which must grant nothing in this one."""
    if actor_name == "non_member":
        user = register_user(client)
    elif actor_name == "removed_member":
        user = club.add_member("admin")
        club.remove_member(user).raise_for_status()
    else:
        user = club.add_member(actor_name)
    create_club(user)
    return user


def is_allowed(actor_name, table, operation):
    return actor_name in TABLE_ACCESS[table][OPERATIONS.index(operation)]


def build_club_record(club, table, user):
    fields = {}
    if table == "clubs":
        return {"id": club.id, "name": "Replaced", "currency": "USD"}
    if table == "memberships":
        fields = {"userId": user.id, "displayName": "Sam", "role": "admin", "joinedAt": INSERT_TIME}
        return {"id": str(uuid4()), "clubId": club.id, **fields}
    if table == "rsvps":
        fields = {"clubEventId": club.insert_record("clubEvents")["id"]}
    if table == "clubDocuments":
        fields = {"path": upload_photo(club.admin, clubId=club.id)}
    return build_record(table, clubId=club.id, **fields)


def prepare_record(club, table):
    """Return the keys of a record of the club's creator, and insert it if there is none."""
    if not club.admin.pull_records(table):
        club.admin.insert_record(table, **build_club_record(club, table, club.admin))
    return {"id": club.admin.pull_records(table)[0]["id"], "clubId": club.id}


def push_and_observe(club, actor, table, operation, payload):
    """Return the status or error code of the change, and whether the club's data changed."""
    cursor = club.admin.pull_page()["cursor"]
    result = actor.push_change(table, operation, payload)
    page = club.admin.pull_page(cursor)
    return result.get("code", result["status"]), bool(page["records"][table] or page["deletions"])


def get_expected_outcome(is_write_allowed):
    return ("applied", True) if is_write_allowed else ("forbidden", False)


def test_matrix_covers_every_club_table():
    assert {table.name for table in SYNCED_TABLES if table.scope_kind != "user"} == {*TABLE_ACCESS}


@pytest.mark.parametrize("table", TABLE_ACCESS)
def test_pull_access(club, actor, actor_name, table):
    record = prepare_record(club, table)

    pulled_ids = [pulled["id"] for pulled in actor.pull_records(table)]

    assert (record["id"] in pulled_ids) == is_allowed(actor_name, table, "pull")


@pytest.mark.parametrize("table", TABLE_ACCESS)
def test_insert_access(club, actor, actor_name, table):
    payload = build_club_record(club, table, actor)

    outcome = push_and_observe(club, actor, table, "insert", payload)

    assert outcome == get_expected_outcome(is_allowed(actor_name, table, "insert"))


@pytest.mark.parametrize("table", TABLE_ACCESS)
def test_update_access(club, actor, actor_name, table):
    payload = {**prepare_record(club, table), **UPDATED_FIELDS[table]}

    outcome = push_and_observe(club, actor, table, "update", payload)

    assert outcome == get_expected_outcome(is_allowed(actor_name, table, "update"))


@pytest.mark.parametrize("table", TABLE_ACCESS)
def test_delete_access(club, actor, actor_name, table):
    outcome = push_and_observe(club, actor, table, "delete", prepare_record(club, table))

    assert outcome == get_expected_outcome(is_allowed(actor_name, table, "delete"))


@pytest.mark.parametrize("table", ["messages", "ledgerEntries"])
def test_tombstone_access_with_an_admins_cursor(club, actor, actor_name, table):
    record = prepare_record(club, table)
    cursor = club.admin.pull_page()["cursor"]
    club.admin.push_change(table, "delete", record)

    deleted_ids = [deletion["id"] for deletion in actor.pull_page(cursor)["deletions"]]

    assert (record["id"] in deleted_ids) == is_allowed(actor_name, table, "pull")


def test_upload_access(club, actor, actor_name):
    assert actor.upload_file(clubId=club.id).status_code == (200 if actor_name in MEMBERS else 403)


@pytest.mark.parametrize(("table", "field"), [("clubDocuments", "path"), ("messages", "photoPath")])
def test_download_access(club, actor, actor_name, table, field):
    path = upload_photo(club.admin, clubId=club.id)
    club.insert_record(table, **{field: path})

    response = actor.send_request("GET", f"/{path}")

    assert response.status_code == (200 if actor_name in MEMBERS else 404)


@pytest.mark.parametrize("route", ROUTE_ACCESS, ids=lambda route: f"{route[0]} {route[1]}")
def test_route_access(club, member, actor, actor_name, route):
    method, path_template, body, allowed_actors, success_status = route
    path = path_template.format(member_id=member.id, actor_id=actor.id)

    response = actor.send_request(method, f"/clubs/{club.id}/{path}", body)

    assert response.status_code == (success_status if actor_name in allowed_actors else 403)
