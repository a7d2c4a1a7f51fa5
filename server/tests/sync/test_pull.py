from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from rostrum.core import compression
from rostrum.sync import pull
from rostrum.sync.cursor import Cursor, encode_cursor
from rostrum.sync.schemas import PullResponse


def test_record_is_returned_in_the_api_format(user):
    car = user.insert_record("cars")
    log = user.insert_record(
        "maintenanceLogs",
        carId=car["id"],
        cost="12.5",
        parts=['5 mm "X" bearing'],
        updatedAt="2026-05-08T11:00:00.120+02:00",
    )

    assert user.pull_records("maintenanceLogs") == [
        {
            "id": log["id"],
            "createdAt": "2026-05-08T09:00:00.120Z",
            "updatedAt": "2026-05-08T09:00:00.120Z",
            "carId": car["id"],
            "category": "engine",
            "date": "2026-05-08",
            "title": "New glow plug",
            "notes": None,
            "cost": "12.50",
            "runMinutes": None,
            "parts": ['5 mm "X" bearing'],
            "photoPaths": [],
        }
    ]


@pytest.mark.parametrize(
    "instant",
    ["1900-01-01T00:00:00.000Z", "2026-06-01T09:30:00.100Z", "2026-12-31T23:59:59.999Z"],
)
def test_instant_is_returned_with_three_decimals(user, instant):
    user.insert_record("reminders", dueAt=instant)

    assert user.pull_records("reminders")[0]["dueAt"] == instant


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_page_is_compressed_if_the_client_accepts_gzip(client, user, accepted, expected):
    response = client.get("/sync/pull", headers={**user.auth_headers, "Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["scopes"] == [f"user:{user.id}"]


def test_multibyte_text_is_intact_across_compressed_chunks(user, monkeypatch):
    monkeypatch.setattr(compression, "CHUNK_LENGTH", 3)
    user.insert_record("cars", name="京商 Küstenflitzer 🏁")

    assert user.pull_records("cars")[0]["name"] == "京商 Küstenflitzer 🏁"


def test_page_matches_the_documented_schema(user):
    user.insert_record("timingSessions", setupValues={"frontRideHeightMm": 26.5})
    page = user.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_cursor_returns_only_later_changes(user):
    user.insert_record("cars", name="Before")
    cursor = user.pull_page()["cursor"]
    user.insert_record("cars", name="After")

    assert [car["name"] for car in user.pull_page(cursor)["records"]["cars"]] == ["After"]


def test_large_scope_is_split_into_pages(user, monkeypatch):
    monkeypatch.setattr(pull, "VERSIONS_PER_PAGE", 2)
    user.insert_record("cars", name="First")
    user.insert_record("cars", name="Second")

    first_page = user.pull_page()
    second_page = user.pull_page(first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert [car["name"] for car in second_page["records"]["cars"]] == ["Second"]


def test_cursor_of_another_epoch_restarts_the_pull(user):
    user.insert_record("cars")
    cursor = encode_cursor(Cursor(epoch=uuid4(), versions={f"user:{user.id}": 1000}))

    assert len(user.pull_page(cursor)["records"]["cars"]) == 1


def test_malformed_cursor_is_refused(client, user):
    response = client.get("/sync/pull?since=2026-05-08", headers=user.auth_headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


def test_pull_skips_no_record_of_concurrent_writers(user):
    pulled_ids = set()
    cursor = None
    with ThreadPoolExecutor(4) as executor:
        inserts = [executor.submit(user.insert_record, "cars") for _ in range(100)]
        is_final_pull = False
        while not is_final_pull:
            is_final_pull = all(insert.done() for insert in inserts)
            page = user.pull_page(cursor)
            cursor = page["cursor"]
            pulled_ids.update(car["id"] for car in page["records"]["cars"])

    assert pulled_ids == {insert.result()["id"] for insert in inserts}
