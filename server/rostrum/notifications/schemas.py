from typing import Annotated, Literal

from pydantic import StringConstraints

from rostrum.core.schemas import ApiSchema


class RegisterDeviceRequest(ApiSchema):
    token: Annotated[str, StringConstraints(max_length=2048, pattern=r"^[!-~]+$")]
    platform: Literal["ios", "android"]
