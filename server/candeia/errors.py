"""Every failure leaves the server as `{code, message, fieldErrors}`."""

from flask import Flask, Response, current_app
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from kombu.exceptions import OperationalError as BrokerError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from candeia.schemas import ApiModel

OUTAGE_ERRORS = (OperationalError, PoolTimeoutError, BrokerError)

_FIELD_CODES = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "greater_than": "out_of_range",
    "greater_than_equal": "out_of_range",
    "less_than": "out_of_range",
    "less_than_equal": "out_of_range",
    "extra_forbidden": "unknown_field",
}
_HTTP_CODES = {404: "not_found", 413: "request_too_large", 429: "rate_limited"}


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str]


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}


class NotFoundError(ApiError):
    """Also raised for another member's private resource, so that its existence is not revealed."""

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"{resource_name} {resource_id} does not exist")


class FieldError(ApiError):
    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(422, "validation_failed", f"{field_name}: {message}", {field_name: code})


def convert_validation_error(error: ValidationError) -> ApiError:
    field_errors = {}
    messages = []
    for detail in error.errors(include_url=False, include_input=False)[:20]:
        field_name = ".".join(str(part) for part in detail["loc"]) or "body"
        code = _FIELD_CODES.get(detail["type"], detail["type"])
        if code == "too_short" and detail.get("ctx", {}).get("min_length") == 1:
            code = "required"
        field_errors[field_name] = code
        messages.append(f"{field_name}: {detail['msg']}")
    return ApiError(422, "validation_failed", "; ".join(messages), field_errors)


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return Response(body.model_dump_json(by_alias=True), error.status, mimetype="application/json")


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = _HTTP_CODES.get(status, error.name.lower().replace(" ", "_"))
    return build_error_response(ApiError(status, code, error.description or error.name))


def _handle_token_error(error: Exception) -> Response:
    return build_error_response(ApiError(401, "unauthorized", f"invalid token: {error}"))


def convert_outage_error(error: Exception) -> ApiError:
    service_name = "task queue" if isinstance(error, BrokerError) else "database"
    cause = error.__cause__ or error
    current_app.logger.error("%s is unavailable: %s", service_name, type(cause).__name__)
    return ApiError(503, "service_unavailable", f"{service_name} is unavailable")


def _handle_outage_error(error: Exception) -> Response:
    return build_error_response(convert_outage_error(error))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, _handle_http_error)
    for outage_class in OUTAGE_ERRORS:
        app.register_error_handler(outage_class, _handle_outage_error)
    # Flask-JWT-Extended registers a handler per exception class, several of which answer 422.
    for error_class in list(app.error_handler_spec[None][None]):
        if issubclass(error_class, JWTExtendedException | PyJWTError):
            app.register_error_handler(error_class, _handle_token_error)
    app.register_error_handler(PyJWTError, _handle_token_error)
