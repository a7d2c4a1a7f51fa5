"""A push has the same outcome whether its rows are written together or after each change."""

import pytest
from psycopg.errors import UndefinedTable
from sqlalchemy import select, table

from rostrum.live import events
from rostrum.sync import push
from tests.support.clubs import create_club
from tests.support.database import find_tables_containing
from tests.support.factories import build_change, build_record


@pytest.fixture(autouse=True, params=[(1, 1), (500, 1), (500, 500)], ids=str)
def _set_chunk_and_write_sizes(request, monkeypatch):
    chunk_size, changes_per_write = request.param
    monkeypatch.setattr(push, "CHUNK_SIZE", chunk_size)
    monkeypatch.setattr(push, "CHANGES_PER_WRITE", changes_per_write)


def test_results_are_in_the_order_of_the_changes(user):
    cars = [build_record("cars", name=name) for name in ("Buggy", "", "Truggy")]

    results = user.push_changes([build_change("cars", "insert", car) for car in cars])

    assert [result["status"] for result in results] == ["applied", "rejected", "applied"]


def test_update_applies_to_a_record_of_the_same_push(user):
    car = build_record("cars")
    update = build_change("cars", "update", {"id": car["id"], "name": "Truggy"})

    user.push_changes([build_change("cars", "insert", car), update])

    assert [car["name"] for car in user.pull_records("cars")] == ["Truggy"]


def test_cascade_includes_a_child_that_was_moved_to_the_parent(user):
    car, other_car = user.insert_record("cars"), user.insert_record("cars")
    setup = user.insert_record("setups", carId=other_car["id"])
    move = build_change("setups", "update", {"id": setup["id"], "carId": car["id"]})

    user.push_changes([move, build_change("cars", "delete", {"id": car["id"]})])

    assert user.pull_records("setups") == []


def test_cascade_omits_a_child_that_was_moved_from_the_parent(user):
    car, other_car = user.insert_record("cars"), user.insert_record("cars")
    setup = user.insert_record("setups", carId=car["id"])
    move = build_change("setups", "update", {"id": setup["id"], "carId": other_car["id"]})

    user.push_changes([move, build_change("cars", "delete", {"id": car["id"]})])

    assert [setup["carId"] for setup in user.pull_records("setups")] == [other_car["id"]]


def test_two_new_items_do_not_share_a_code(user):
    items = [build_record("gearItems", code="4006381333931") for _ in range(2)]

    user.push_changes([build_change("gearItems", "insert", item) for item in items])

    assert len({item["code"] for item in user.pull_records("gearItems")}) == 2


def test_code_of_a_deleted_item_can_be_reused(user):
    old_item = user.insert_record("gearItems", code="4006381333931")
    insert = build_change("gearItems", "insert", build_record("gearItems", code="4006381333931"))

    user.push_changes([build_change("gearItems", "delete", {"id": old_item["id"]}), insert])

    assert [item["code"] for item in user.pull_records("gearItems")] == ["4006381333931"]


def test_id_that_is_deleted_in_one_club_can_be_inserted_in_another(club):
    other_club = create_club(club.admin)
    task = club.insert_record("clubTasks")
    insert = build_change("clubTasks", "insert", {**task, "clubId": other_club.id})

    club.admin.push_changes([build_change("clubTasks", "delete", task), insert])

    assert [task["clubId"] for task in club.admin.pull_records("clubTasks")] == [other_club.id]


def test_failure_of_the_last_statement_rolls_back_all_changes(user, session, monkeypatch):
    changes = [build_change("cars", "insert", build_record("cars")) for _ in range(2)]
    monkeypatch.setattr(events, "NOTIFY_STATEMENT", select("*").select_from(table("missing")))

    with pytest.raises(UndefinedTable):
        user.push_changes(changes)

    assert find_tables_containing(session, changes[0]["payload"]["id"]) == []
