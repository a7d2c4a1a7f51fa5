"""Cascades, uniqueness checks and the outbox take no statement per record."""

from unittest.mock import patch
from uuid import uuid4

import pytest
from psycopg import Cursor

from tests.support.factories import build_change, build_record


def build_event_delete(club, session_count):
    event = club.admin.insert_record("raceEvents")
    for _ in range(session_count):
        session = club.admin.insert_record("timingSessions", eventId=event["id"])
        club.admin.insert_record("laps", sessionId=session["id"])
    return [build_change("raceEvents", "delete", {"id": event["id"]})]


def build_car_deletes(club, car_count):
    cars = [club.admin.insert_record("cars") for _ in range(car_count)]
    for car in cars:
        club.admin.insert_record("setups", carId=car["id"])
    return [build_change("cars", "delete", {"id": car["id"]}) for car in cars]


def build_gear_inserts(_, item_count):
    items = [build_record("gearItems", code=f"rcm:{uuid4()}") for _ in range(item_count)]
    return [build_change("gearItems", "insert", item) for item in items]


def build_task_inserts(club, task_count):
    fields = {"clubId": club.id, "assigneeId": club.admin.id}
    tasks = [build_record("clubTasks", **fields) for _ in range(task_count)]
    return [build_change("clubTasks", "insert", task) for task in tasks]


def build_rsvp_inserts(club, event_count):
    events = [club.insert_record("clubEvents") for _ in range(event_count)]
    rsvps = [build_record("rsvps", clubId=club.id, clubEventId=event["id"]) for event in events]
    return [build_change("rsvps", "insert", rsvp) for rsvp in rsvps]


def build_message_inserts(club, message_count):
    messages = [build_record("messages", clubId=club.id) for _ in range(message_count)]
    return [build_change("messages", "insert", message) for message in messages]


def count_push_statements(user, changes):
    with patch.object(Cursor, "execute", autospec=True, side_effect=Cursor.execute) as execute:
        results = user.push_changes(changes)
    assert {result["status"] for result in results} == {"applied"}
    return execute.call_count


@pytest.mark.parametrize(
    "build_changes",
    [
        build_event_delete,
        build_car_deletes,
        build_gear_inserts,
        build_task_inserts,
        build_rsvp_inserts,
        build_message_inserts,
    ],
)
def test_ten_records_take_as_many_statements_as_one(club, build_changes):
    expected_count = count_push_statements(club.admin, build_changes(club, 1))

    assert count_push_statements(club.admin, build_changes(club, 10)) == expected_count > 0
