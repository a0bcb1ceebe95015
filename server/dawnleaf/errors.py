"""The exceptions that services raise, and the one JSON shape in which clients receive them."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any, ClassVar

from dawnleaf.error_codes import ErrorCode, FieldErrorCode
from dawnleaf.schemas import Schema


class FieldError(Schema):
    field: str
    """The JSON name of the field, with dots between nested parts: `interests.2`."""
    code: FieldErrorCode
    message: str


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = list(field_errors)
        self.headers = headers


class BadRequestError(ApiError):
    status_code = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status_code = HTTPStatus.GONE


class ContentTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnprocessableError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidFieldsError(UnprocessableError):
    def __init__(self, *field_errors: FieldError) -> None:
        message = "; ".join(f"{error.field}: {error.message}" for error in field_errors)
        super().__init__(ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class BadGatewayError(ApiError):
    status_code = HTTPStatus.BAD_GATEWAY


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument, documenting `status_codes` in OpenAPI."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
