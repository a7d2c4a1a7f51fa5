"""The base schema and the field types shared by all features."""

from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiSchema):
    code: str
    message: str


def quantize_amount(amount: Decimal) -> Decimal:
    """Pydantic counts digits after rounding, so it accepts values that PostgreSQL cannot store."""
    quantized_amount = amount.quantize(Decimal("0.01"))
    if quantized_amount != amount:
        raise ValueError("amount must have at most 2 decimal places")
    return quantized_amount


def constrain_text(*, min_length: int, max_length: int) -> StringConstraints:
    """Return constraints for trimmed text without NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


ShortName = Annotated[str, constrain_text(min_length=1, max_length=60)]
Name = Annotated[str, constrain_text(min_length=1, max_length=120)]
ShortText = Annotated[str, constrain_text(min_length=0, max_length=120)]
LongText = Annotated[str, constrain_text(min_length=0, max_length=5000)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
FilePath = Annotated[
    str, StringConstraints(pattern=r"^files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")
]
Money = Annotated[
    Decimal, Field(ge=0, max_digits=11, decimal_places=2), AfterValidator(quantize_amount)
]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]
