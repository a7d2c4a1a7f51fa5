"""The error hierarchy. `code` is stable API; `message` is for developers."""


class RostrumError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class AuthenticationError(RostrumError):
    status_code = 401


class ForbiddenError(RostrumError):
    status_code = 403


class NotFoundError(RostrumError):
    status_code = 404


class ConflictError(RostrumError):
    status_code = 409


class TooLargeError(RostrumError):
    status_code = 413


class UnsupportedMediaError(RostrumError):
    status_code = 415


class InvalidInputError(RostrumError):
    status_code = 422
