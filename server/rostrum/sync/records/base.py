from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, StrictFloat, StrictInt

from rostrum.core.instants import Instant
from rostrum.core.schemas import ApiSchema, ShortName, ShortText
from rostrum.models.base import SyncedModel

RunMinutes = Annotated[StrictInt, Field(ge=0, le=100_000)]
SetupNumber = Annotated[StrictFloat, Field(ge=-10_000_000, le=10_000_000, allow_inf_nan=False)]
SetupValues = Annotated[dict[ShortName, SetupNumber | ShortText], Field(max_length=60)]


class SyncedRecord(ApiSchema):
    model_config = ConfigDict(extra="forbid", validate_by_name=False)

    id: UUID
    created_at: Instant
    updated_at: Instant

    @classmethod
    def from_model(cls, instance: SyncedModel) -> Self:
        return cls.model_validate(instance, from_attributes=True, by_name=True)
