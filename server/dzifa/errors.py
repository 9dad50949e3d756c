"""Errors that services raise, and the JSON bodies that describe them."""

from enum import StrEnum
from typing import ClassVar, Literal

from pydantic import BaseModel


class ConfigurationError(Exception):
    """The process cannot start. The message is for the operator."""


class ErrorBody(BaseModel):
    code: str
    message: str


class FieldError(BaseModel):
    field: str
    message: str


class InvalidInputBody(ErrorBody):
    code: Literal["invalid_input"]
    fields: list[FieldError]


class InvalidTransitionBody(ErrorBody):
    code: Literal["invalid_transition"]
    current_status: str


class RateLimitedBody(ErrorBody):
    code: Literal["rate_limited"]
    retry_after_seconds: int


class ApiError(Exception):
    """A refusal. `body` becomes the JSON response and `status_code` its HTTP status."""

    status_code: ClassVar[int] = 400

    def __init__(self, body: ErrorBody) -> None:
        super().__init__(body.message)
        self.body = body


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, message: str = "The session token is missing, invalid or expired.") -> None:
        super().__init__(ErrorBody(code="unauthorized", message=message))


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, entity_name: str, identifier: object) -> None:
        message = f"{entity_name} {identifier} was not found."
        super().__init__(ErrorBody(code="not_found", message=message))


class ConflictError(ApiError):
    status_code = 409


class InvalidTransitionError(ConflictError):
    def __init__(self, current_status: StrEnum, requested_status: StrEnum) -> None:
        super().__init__(
            InvalidTransitionBody(
                code="invalid_transition",
                message=f"status cannot change from {current_status} to {requested_status}.",
                current_status=current_status,
            )
        )


class InvalidInputError(ApiError):
    status_code = 422

    def __init__(self, messages_by_field: dict[str, str]) -> None:
        fields = [FieldError(field=name, message=text) for name, text in messages_by_field.items()]
        summary = "; ".join(f"{error.field}: {error.message}" for error in fields)
        super().__init__(InvalidInputBody(code="invalid_input", message=summary, fields=fields))
        self.messages_by_field = messages_by_field


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            RateLimitedBody(
                code="rate_limited",
                message="Try again later",
                retry_after_seconds=retry_after_seconds,
            )
        )
