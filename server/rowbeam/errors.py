"""The API's single error shape, and the handlers that produce it."""

import logging
from enum import StrEnum, auto
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from pydantic import Field, ValidationError
from sqlalchemy import exc

from rowbeam.schemas import ResponseSchema

MAX_FIELD_PATH_LENGTH = 100

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    UNAUTHORIZED = auto()
    INSUFFICIENT_CREDITS = auto()
    NOT_FOUND = auto()
    ORDER_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_ID_CONFLICT = auto()
    RETRY_LIMIT_REACHED = auto()
    PURCHASE_PENDING = auto()
    REQUEST_TOO_LARGE = auto()
    RECEIPT_INVALID = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    MODEL_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    STORE_UNAVAILABLE = auto()
    MODEL_TIMEOUT = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.CODE_INCORRECT: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INSUFFICIENT_CREDITS: 402,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.ORDER_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.REQUEST_ID_CONFLICT: 409,
    ErrorCode.RETRY_LIMIT_REACHED: 409,
    ErrorCode.PURCHASE_PENDING: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.RECEIPT_INVALID: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MODEL_UNAVAILABLE: 502,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.MODEL_TIMEOUT: 504,
}


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str = Field(description="For developers. The app chooses its own text by `code`.")


class ApiError(Exception):
    """Ends the request with an `ErrorResponse`. `message` may be logged: quote no input in it."""

    def __init__(
        self, code: ErrorCode, message: str, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.retry_after_seconds = retry_after_seconds


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(exc.OperationalError, _handle_database_error)
    app.register_error_handler(exc.TimeoutError, _handle_database_error)


def _build_response(error: ApiError) -> Response:
    response = jsonify(ErrorResponse(code=error.code, message=str(error)).model_dump())
    response.status_code = STATUS_BY_CODE[error.code]
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _handle_api_error(error: ApiError) -> Response:
    if STATUS_BY_CODE[error.code] >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("%s: %s", error.code, error, exc_info=error.__cause__)
    return _build_response(error)


def _handle_database_error(error: Exception) -> Response:
    logger.error("Database operation failed", exc_info=error)
    return _build_response(ApiError(ErrorCode.DATABASE_UNAVAILABLE, "PostgreSQL is unavailable"))


def _handle_http_error(error: HTTPError) -> Response:
    response = _build_response(_convert_http_error(error))
    response.headers.update(error.headers)
    return response


def _convert_http_error(error: HTTPError) -> ApiError:
    if isinstance(error.__cause__, ValidationError):
        return ApiError(ErrorCode.INVALID_REQUEST, _describe_validation_error(error.__cause__))
    status = HTTPStatus(error.status_code)
    match status:
        case HTTPStatus.UNAUTHORIZED:
            return ApiError(ErrorCode.UNAUTHORIZED, "Bearer token is missing, invalid or revoked")
        case HTTPStatus.NOT_FOUND:
            return ApiError(ErrorCode.NOT_FOUND, status.phrase)
        case HTTPStatus.METHOD_NOT_ALLOWED:
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, status.phrase)
        # Werkzeug truncates a chunked body at the limit, which then looks like invalid JSON.
        case HTTPStatus.BAD_REQUEST if request.stream.tell() != request.max_content_length:
            return ApiError(ErrorCode.INVALID_REQUEST, "Body is not valid JSON in UTF-8")
        case HTTPStatus.BAD_REQUEST | HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            message = f"Body exceeds {request.max_content_length} bytes"
            return ApiError(ErrorCode.REQUEST_TOO_LARGE, message)
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, status.phrase)


def _describe_validation_error(error: ValidationError) -> str:
    """Names the first invalid field and its rule, without the field's value."""
    details = error.errors()[0]
    field_path = ".".join(str(part) for part in details["loc"]) or "body"
    return f"{field_path[:MAX_FIELD_PATH_LENGTH]}: {details['msg']}"
