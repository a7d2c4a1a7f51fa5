import pytest

from tests.support.factories import build_record


def test_pull_omits_records_of_other_users(user, other_user):
    other_user.insert_record("cars")

    assert user.pull_records("cars") == []


@pytest.mark.parametrize("operation", ["insert", "update", "delete"])
def test_record_of_another_user_cannot_be_written(user, other_user, operation):
    car = other_user.insert_record("cars")

    result = user.push_change("cars", operation, {**car, "name": "Overwritten"})

    assert result["code"] == "forbidden"
    assert other_user.pull_records("cars")[0]["name"] == "Buggy 8"


@pytest.mark.parametrize("table", ["maintenanceLogs", "timingSessions"])
def test_record_of_another_user_cannot_be_referenced(user, other_user, table):
    car = other_user.insert_record("cars")

    result = user.push_change(table, "insert", build_record(table, carId=car["id"]))

    assert result["code"] == "reference_not_found"


def test_file_of_another_user_cannot_be_referenced(user, other_user):
    path = other_user.upload_file().json()["path"]

    result = user.push_change("cars", "insert", build_record("cars", photoPaths=[path]))

    assert result["code"] == "file_not_found"


def test_owner_is_the_pushing_user(user, other_user):
    user.insert_record("cars", ownerId=other_user.id)

    assert user.pull_records("cars")[0]["ownerId"] == user.id


@pytest.mark.parametrize("field_name", ["email", "deletionRequestedAt", "scopeId", "version"])
def test_undeclared_or_fixed_field_is_not_writable(user, field_name):
    result = user.push_change("users", "update", {"id": user.id, field_name: None})

    assert result["code"] == "field_not_writable"


def test_user_record_cannot_be_deleted_through_push(user):
    assert user.push_change("users", "delete", {"id": user.id})["code"] == "forbidden"
