"""The error hierarchy. `code` is stable API; `message` is for developers."""


class RostrumError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class AuthenticationError(RostrumError):
    status_code = 401

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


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


class RateLimitError(RostrumError):
    status_code = 429

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers["Retry-After"] = str(retry_after_seconds)
