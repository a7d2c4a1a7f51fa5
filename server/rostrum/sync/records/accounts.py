from typing import Literal

from pydantic import StrictBool

from rostrum.core.instants import Instant
from rostrum.core.schemas import CurrencyCode, Name
from rostrum.sync.records.base import SyncedRecord


class UserRecord(SyncedRecord):
    email: str
    display_name: Name
    theme_pref: Literal["system", "day", "night"] = "system"
    units: Literal["metric", "imperial"] = "metric"
    currency: CurrencyCode
    reminder_notifications: StrictBool = True
    chat_notifications: StrictBool = True
    deletion_requested_at: Instant | None = None
