"""Fills every table for one user. Coverage tests fail when a new table is missing here."""

from tests.support.accounts import log_in, request_password_reset
from tests.support.clubs import create_club, join_club
from tests.support.devices import register_device
from tests.support.files import upload_photo


def insert_personal_records(user):
    car = user.insert_record("cars", photoPaths=[upload_photo(user)])
    user.insert_record("maintenanceLogs", carId=car["id"], cost="12.50", notes='Ölig "🏁"\n\\')
    user.insert_record("setups", carId=car["id"], values={"frontCamberDegrees": -1.5})
    user.insert_record("gearItems", photoPath=upload_photo(user))
    user.insert_record("reminders")
    user.insert_record("raceEvents")
    user.insert_record("checklistItems", templateId=user.insert_record("checklistTemplates")["id"])
    user.insert_record("laps", sessionId=user.insert_record("timingSessions")["id"])


def insert_club_records(user):
    """Return the second admin of a new club in which `user` wrote a record of each table."""
    club = create_club(user)
    club.insert_record("rsvps", clubEventId=club.insert_record("clubEvents")["id"])
    club.insert_record("ledgerEntries", amount="40.00")
    club.insert_record("clubDocuments", path=upload_photo(user, clubId=club.id))
    club.insert_record("clubTasks", assigneeId=user.id)
    club.insert_record("messages", text="Track is dry")
    return club.add_member("admin")


def insert_unsynced_rows(user):
    car = user.insert_record("cars")
    user.push_change("cars", "update", {"id": car["id"], "name": "Has an idempotency key"})
    user.push_change("cars", "delete", {"id": car["id"]})
    register_device(user)
    request_password_reset(user.client, user.email)
    log_in(user.client, user.email, "incorrect")
    join_club(user, "incorrect")


def fill_account(user):
    insert_personal_records(user)
    insert_club_records(user)
    insert_unsynced_rows(user)
