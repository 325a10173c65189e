"""Errors that services raise and the API returns as `{code, message}`."""

from pydantic import ValidationError


class ApiError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class SubscriptionRequiredError(ApiError):
    status_code = 402
    code = "subscription_required"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class TooManyRequestsError(ApiError):
    status_code = 429
    code = "too_many_requests"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    """Return an error whose message names each invalid field, but not its value."""
    messages = (
        f"{'.'.join(map(str, detail['loc'])) or 'body'}: {detail['msg']}"
        for detail in error.errors(include_input=False)[:5]
    )
    return InvalidInputError("; ".join(messages))
