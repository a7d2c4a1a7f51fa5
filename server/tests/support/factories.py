from io import BytesIO
from uuid import uuid4

from PIL import Image

INSERT_TIME = "2026-05-08T09:00:00.000Z"

DEFAULT_FIELDS = {
    "cars": {"name": "Buggy 8", "powerType": "nitro"},
    "maintenanceLogs": {"category": "engine", "date": "2026-05-08", "title": "New glow plug"},
    "setups": {"name": "Kit setup"},
    "gearItems": {"name": "Glow igniter", "category": "tools", "quantity": 1, "code": "rcm:1"},
    "reminders": {"title": "Change diff oil", "dueAt": "2026-06-01T09:00:00.000Z"},
    "raceEvents": {"name": "Spring Cup", "startDate": "2026-05-08", "endDate": "2026-05-09"},
    "checklistTemplates": {"name": "Packing"},
    "checklistItems": {"text": "Fit transponder", "position": 0},
    "timingSessions": {"label": "Practice", "startedAt": INSERT_TIME, "state": "finished"},
    "laps": {"index": 0, "ms": 20000},
    "clubEvents": {"title": "Round 1", "startsAt": INSERT_TIME, "endsAt": INSERT_TIME},
    "rsvps": {"answer": "yes"},
    "ledgerEntries": {"date": "2026-05-08", "kind": "income", "amount": "5.00", "category": "fees"},
    "clubDocuments": {"title": "Rules", "mime": "image/jpeg", "sizeBytes": 100},
    "clubTasks": {"title": "Water the track"},
    "messages": {"text": "On my way."},
}


def build_record(table, **fields):
    return {"id": str(uuid4()), "updatedAt": INSERT_TIME, **DEFAULT_FIELDS[table], **fields}


def build_change(table, operation, payload):
    return {"id": str(uuid4()), "table": table, "op": operation, "payload": payload}


def build_lap_inserts(session_id, lap_count):
    laps = (build_record("laps", sessionId=session_id, index=index) for index in range(lap_count))
    return [build_change("laps", "insert", lap) for lap in laps]


def build_image(image_format="JPEG"):
    output = BytesIO()
    Image.linear_gradient("L").save(output, image_format)
    return output.getvalue()
