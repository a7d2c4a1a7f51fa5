from tests.support.factories import build_change, build_record


def test_deleting_a_car_deletes_its_children(user):
    car = user.insert_record("cars")
    for table in ("maintenanceLogs", "setups", "reminders"):
        user.insert_record(table, carId=car["id"])

    user.push_change("cars", "delete", {"id": car["id"]})

    deleted_tables = {deletion["table"] for deletion in user.pull_page()["deletions"]}
    assert deleted_tables == {"cars", "maintenanceLogs", "setups", "reminders"}


def test_deleting_an_event_deletes_the_laps_of_its_sessions(user):
    event = user.insert_record("raceEvents")
    session = user.insert_record("timingSessions", eventId=event["id"])
    lap = user.insert_record("laps", sessionId=session["id"])

    user.push_change("raceEvents", "delete", {"id": event["id"]})

    expected_deletion = {"table": "laps", "id": lap["id"], "parentId": session["id"]}
    assert expected_deletion in user.pull_page()["deletions"]


def test_session_outlives_its_car_and_setup(user):
    car = user.insert_record("cars")
    setup = user.insert_record("setups", carId=car["id"])
    user.insert_record("timingSessions", carId=car["id"], setupId=setup["id"])

    user.push_change("cars", "delete", {"id": car["id"]})

    [session] = user.pull_records("timingSessions")
    assert (session["carId"], session["setupId"]) == (None, None)


def test_late_reference_to_a_deleted_car_becomes_null(user):
    car = user.insert_record("cars")
    user.push_change("cars", "delete", {"id": car["id"]})

    user.insert_record("timingSessions", carId=car["id"])

    assert user.pull_records("timingSessions")[0]["carId"] is None


def test_child_of_a_deleted_parent_is_rejected(user):
    car = user.insert_record("cars")
    user.push_change("cars", "delete", {"id": car["id"]})

    result = user.push_change("setups", "insert", build_record("setups", carId=car["id"]))

    assert result["code"] == "parent_deleted"


def test_cascade_includes_children_inserted_in_the_same_push(user):
    car = build_record("cars")

    user.push_changes(
        [
            build_change("cars", "insert", car),
            build_change("setups", "insert", build_record("setups", carId=car["id"])),
            build_change("cars", "delete", {"id": car["id"]}),
        ]
    )

    assert user.pull_records("setups") == []
