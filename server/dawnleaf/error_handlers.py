"""Conversion of every exception into an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dawnleaf.error_codes import ErrorCode, FieldErrorCode
from dawnleaf.errors import (
    ApiError,
    ErrorResponse,
    FieldError,
    InvalidFieldsError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20

ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}

FIELD_ERROR_CODES_BY_PYDANTIC_TYPE = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.TOO_SHORT,
    "too_short": FieldErrorCode.TOO_SHORT,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _build_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = map(_build_field_error, error.errors()[:MAX_FIELD_ERROR_COUNT])
        return _build_response(InvalidFieldsError(*field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        body = ErrorResponse(code=code, message=error.detail, field_errors=[])
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return _build_response(
            ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")
        )

    # Starlette raises the exception again after this handler, and Uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return _build_response(ApiError(ErrorCode.INTERNAL_ERROR, "internal server error"))


def _build_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def _build_field_error(details: ErrorDetails) -> FieldError:
    request_part, *path = details["loc"]
    return FieldError(
        field=".".join(map(str, path or [request_part])),
        code=FIELD_ERROR_CODES_BY_PYDANTIC_TYPE.get(details["type"], FieldErrorCode.INVALID),
        message=details["msg"],
    )
