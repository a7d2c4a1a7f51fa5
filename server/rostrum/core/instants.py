"""The field type of a point in time."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import GetPydanticSchema, PlainSerializer
from pydantic_core import CoreSchema, core_schema

API_FORMAT_PATTERN = r"^2\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$"
MIN_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9000, 1, 1, tzinfo=UTC)


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def convert_to_utc(instant: datetime) -> datetime:
    """PostgreSQL cannot parse a UTC offset of 16 hours or more, which RFC 3339 allows."""
    return instant.astimezone(UTC)


def build_instant_schema(*_: object) -> CoreSchema:
    """The API's own format has its own branch, which takes a fifth of the time."""
    api_format = core_schema.str_schema(pattern=API_FORMAT_PATTERN, strict=True)
    any_format = core_schema.datetime_schema(tz_constraint="aware", ge=MIN_INSTANT, le=MAX_INSTANT)
    return core_schema.union_schema(
        [
            core_schema.no_info_after_validator_function(datetime.fromisoformat, api_format),
            core_schema.no_info_after_validator_function(convert_to_utc, any_format),
        ],
        mode="left_to_right",
        custom_error_type="instant",
        custom_error_message=(
            "Input should be an ISO 8601 instant with a UTC offset, "
            f"between the years {MIN_INSTANT.year} and {MAX_INSTANT.year}"
        ),
    )


Instant = Annotated[
    datetime,
    GetPydanticSchema(build_instant_schema),
    PlainSerializer(format_instant, when_used="json"),
]
