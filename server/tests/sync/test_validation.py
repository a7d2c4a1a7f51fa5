import json

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from rostrum.sync.tables import TABLES_BY_NAME
from tests.support.factories import build_change, build_lap_inserts, build_record

JSON_HEADERS = {"Content-Type": "application/json"}
ANY_TEXT = st.text(st.characters(exclude_categories=()))
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda children: st.lists(children, max_size=2) | st.dictionaries(ANY_TEXT, children),
    max_leaves=3,
)


@pytest.fixture
def parent_fields(user):
    """The required references of each table, pointing to existing records."""
    car_id = user.insert_record("cars")["id"]
    return {
        "cars": {},
        "gearItems": {},
        "raceEvents": {},
        "reminders": {},
        "timingSessions": {},
        "maintenanceLogs": {"carId": car_id},
        "setups": {"carId": car_id},
        "laps": {"sessionId": user.insert_record("timingSessions")["id"]},
    }


def post_push(user, content):
    headers = {**user.auth_headers, **JSON_HEADERS}
    return user.client.post("/sync/push", content=content, headers=headers)


@pytest.mark.parametrize(
    ("table", "fields"),
    [
        ("cars", {"name": " "}),
        ("cars", {"name": "x" * 61}),
        ("cars", {"name": "a\x00b"}),
        ("cars", {"name": "\ud800"}),
        ("cars", {"\ud800": 1}),
        ("cars", {"powerType": "steam"}),
        ("cars", {"id": "not-a-uuid"}),
        ("cars", {"id": "\ud800"}),
        ("timingSessions", {"carId": "\ud800"}),
        ("laps", {"ms": 1999}),
        ("laps", {"ms": 3_600_001}),
        ("laps", {"ms": "20000"}),
        ("maintenanceLogs", {"cost": "NaN"}),
        ("maintenanceLogs", {"cost": "-1.00"}),
        ("maintenanceLogs", {"cost": "1.005"}),
        ("maintenanceLogs", {"cost": "1e-9999999"}),
        ("maintenanceLogs", {"cost": "999999999." + "9" * 40}),
        ("maintenanceLogs", {"date": "2026-02-30"}),
        ("raceEvents", {"endDate": "2026-05-07"}),
        ("reminders", {"dueAt": None}),
        ("reminders", {"dueAt": "2026-02-30T09:00:00.000Z"}),
        ("reminders", {"dueAt": "2026-06-01T09:00:00.000"}),
        ("reminders", {"dueAt": "1899-12-31T09:00:00.000Z"}),
        ("setups", {"values": {"frontRideHeightMm": float("nan")}}),
    ],
)
def test_invalid_value_is_rejected(user, parent_fields, table, fields):
    change = build_change(table, "insert", build_record(table, **parent_fields[table], **fields))

    [result] = post_push(user, json.dumps({"changes": [change]})).json()["results"]

    assert (result["status"], result["code"]) == ("rejected", "invalid_value")


@hypothesis_settings(
    max_examples=300,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_no_field_value_fails_the_request(user, parent_fields, data):
    table = data.draw(st.sampled_from(sorted(parent_fields)))
    field_names = sorted(TABLES_BY_NAME[table].field_names_by_column.values())
    fields = {**parent_fields[table], data.draw(st.sampled_from(field_names)): data.draw(ANY_JSON)}
    change = build_change(table, "insert", build_record(table, **fields))

    assert post_push(user, json.dumps({"changes": [change]})).status_code == 200


@pytest.mark.parametrize(
    "invalid_change",
    [
        build_change("unknown", "insert", {}),
        build_change("cars", "upsert", build_record("cars")),
        build_change("cars", "insert", None),
        build_change("cars", "update", build_record("cars")),
    ],
)
def test_invalid_change_does_not_fail_the_others(user, invalid_change):
    valid_change = build_change("cars", "insert", build_record("cars"))

    results = user.push_changes([invalid_change, valid_change])

    assert [result["status"] for result in results] == ["rejected", "applied"]


def test_update_is_validated_with_the_stored_fields(user):
    event = user.insert_record("raceEvents", startDate="2026-05-08", endDate="2026-05-09")

    result = user.push_change("raceEvents", "update", {"id": event["id"], "endDate": "2026-05-01"})

    assert result["code"] == "invalid_value"


def test_amount_with_a_large_exponent_is_stored_with_two_decimals(user, parent_fields):
    user.insert_record("maintenanceLogs", **parent_fields["maintenanceLogs"], cost="0e-20000")

    assert user.pull_records("maintenanceLogs")[0]["cost"] == "0.00"


def test_update_accepts_a_utc_offset_that_postgresql_cannot_parse(user):
    payload = {"id": user.insert_record("reminders")["id"], "dueAt": "2026-06-02T09:00:00+20:00"}

    user.push_change("reminders", "update", payload)

    assert user.pull_records("reminders")[0]["dueAt"] == "2026-06-01T13:00:00.000Z"


def test_lap_5001_of_a_session_is_rejected(user):
    changes = build_lap_inserts(user.insert_record("timingSessions")["id"], 5001)
    for start_index in range(0, 5000, 500):
        user.push_changes(changes[start_index : start_index + 500])

    assert user.push_changes(changes[5000:])[0]["code"] == "child_limit_exceeded"


def test_lap_limit_holds_for_an_uppercase_session_id(user):
    session_id = user.insert_record("timingSessions")["id"]
    for _ in range(10):
        user.push_changes(build_lap_inserts(session_id, 500))

    [result] = user.push_changes(build_lap_inserts(session_id.upper(), 1))

    assert result["code"] == "child_limit_exceeded"


def test_push_of_501_changes_names_the_limit(user):
    response = post_push(user, json.dumps({"changes": build_lap_inserts("session", 501)}))

    assert response.status_code == 422
    assert "at most 500" in response.json()["message"]


@pytest.mark.parametrize("wrap_body", [bytes, lambda body: iter([body])], ids=["sized", "chunked"])
def test_push_over_2_mb_names_the_limit(user, wrap_body):
    response = post_push(user, wrap_body(b" " * (2 * 1024 * 1024 + 1)))

    assert response.status_code == 413
    assert "2097152 bytes" in response.json()["message"]
