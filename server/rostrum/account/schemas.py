from rostrum.auth.schemas import NewPassword, Secret
from rostrum.core.schemas import ApiSchema


class ChangePasswordRequest(ApiSchema):
    password: Secret
    new_password: NewPassword


class AccountDeletionRequest(ApiSchema):
    password: Secret
