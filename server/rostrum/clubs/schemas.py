from uuid import UUID

from rostrum.core.schemas import ApiSchema, CurrencyCode, Name, ShortText
from rostrum.sync.records.clubs import Role


class CreateClubRequest(ApiSchema):
    id: UUID
    name: Name
    currency: CurrencyCode


class JoinClubRequest(ApiSchema):
    invite_code: ShortText


class InviteCodeResponse(ApiSchema):
    invite_code: str


class ChangeRoleRequest(ApiSchema):
    role: Role
