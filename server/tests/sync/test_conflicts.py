import pytest

from tests.support.factories import build_change, build_record

EARLIER = "2026-05-08T10:00:00.000Z"
LATER = "2026-05-08T11:00:00.000Z"


@pytest.fixture
def car(user):
    return user.insert_record("cars")


def update_car(user, car, updated_at, **fields):
    return user.push_change("cars", "update", {"id": car["id"], "updatedAt": updated_at, **fields})


def test_later_update_wins_when_it_arrives_first(user, car):
    update_car(user, car, LATER, name="Later")

    result = update_car(user, car, EARLIER, name="Earlier")

    assert result["status"] == "superseded"
    assert user.pull_records("cars")[0]["name"] == "Later"


def test_updates_of_different_fields_both_survive(user, car):
    update_car(user, car, LATER, name="Renamed")
    update_car(user, car, EARLIER, scale="1/8")

    [stored_car] = user.pull_records("cars")

    assert (stored_car["name"], stored_car["scale"]) == ("Renamed", "1/8")


def test_tie_goes_to_the_later_arrival(user, car):
    update_car(user, car, LATER, name="First")
    update_car(user, car, LATER, name="Second")

    assert user.pull_records("cars")[0]["name"] == "Second"


def test_future_timestamp_does_not_block_later_updates(user, car):
    update_car(user, car, "2999-01-01T00:00:00.000Z", name="Fast clock")

    update_car(user, car, user.pull_page()["serverTime"], name="Correct clock")

    assert user.pull_records("cars")[0]["name"] == "Correct clock"


def test_repeated_update_does_not_overwrite_a_newer_one(user, car):
    payload = {"id": car["id"], "updatedAt": LATER, "name": "First"}
    first_change = build_change("cars", "update", payload)
    user.push_changes([first_change])
    update_car(user, car, LATER, name="Second")

    user.push_changes([first_change])

    assert user.pull_records("cars")[0]["name"] == "Second"


def test_repeated_insert_changes_nothing(user, car):
    update_car(user, car, LATER, name="Renamed")

    user.push_change("cars", "insert", car)

    assert [item["name"] for item in user.pull_records("cars")] == ["Renamed"]


@pytest.mark.parametrize("operation", ["insert", "update"])
def test_delete_wins_over_a_later_write(user, car, operation):
    user.push_change("cars", "delete", {"id": car["id"], "updatedAt": EARLIER})

    result = user.push_change("cars", operation, {**car, "updatedAt": LATER})

    assert result["status"] == "superseded"
    assert user.pull_records("cars") == []


def test_delete_wins_when_it_arrives_before_the_insert(user):
    car = build_record("cars")
    user.push_change("cars", "delete", {"id": car["id"]})

    user.push_change("cars", "insert", car)

    assert user.pull_records("cars") == []


def test_second_item_with_the_same_code_gets_its_own_code(user):
    user.insert_record("gearItems", code="4006381333931")
    user.insert_record("gearItems", code="4006381333931")

    first_item, second_item = user.pull_records("gearItems")

    assert first_item["code"] == "4006381333931"
    assert second_item["code"].startswith("rcm:")


def test_two_users_can_own_the_same_code(user, other_user):
    other_user.insert_record("gearItems", code="4006381333931")
    user.insert_record("gearItems", code="4006381333931")

    assert user.pull_records("gearItems")[0]["code"] == "4006381333931"
