"""Conversion of schemas and exceptions to HTTP responses."""

from typing import NoReturn

from flask import Flask, Response, current_app, request
from kombu.exceptions import OperationalError as TaskQueueError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from margent.core.errors import ApiError, TooLargeError, UnavailableError, convert_validation_error
from margent.core.schemas import ErrorResponse, ResponseSchema


def create_response(body: ResponseSchema, status_code: int = 200) -> Response:
    return Response(body.model_dump_json(), status_code, mimetype="application/json")


def create_empty_response() -> Response:
    return Response(status=204)


def raise_invalid_input(error: ValidationError) -> NoReturn:
    raise convert_validation_error(error)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_request)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(TaskQueueError, _handle_task_queue_outage)
    app.register_error_handler(HTTPException, _handle_http_exception)


def _handle_api_error(error: ApiError) -> Response:
    return create_response(ErrorResponse(code=error.code, message=error.message), error.status_code)


def _handle_oversized_request(_error: RequestEntityTooLarge) -> Response:
    limit_megabytes = (request.max_content_length or 0) // 1024**2
    return _handle_api_error(TooLargeError(f"The request body exceeds {limit_megabytes} MB"))


def _handle_database_outage(error: OperationalError) -> Response:
    current_app.logger.error("Database operation failed", exc_info=error)
    return _handle_api_error(UnavailableError("The database is unavailable; retry the request"))


def _handle_task_queue_outage(error: TaskQueueError) -> Response:
    current_app.logger.error("Could not enqueue a task", exc_info=error)
    return _handle_api_error(UnavailableError("The task queue is unavailable; retry the request"))


def _handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    body = ErrorResponse(code=code, message=error.description or error.name)
    response = create_response(body, error.code or 500)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response
