"""The refusal of a status change, shared by orders and design requests."""

from enum import StrEnum
from typing import Literal

from dzifa.errors import ConflictError, ErrorBody


class InvalidTransitionBody(ErrorBody):
    code: Literal["invalid_transition"]
    current_status: str


class InvalidTransitionError(ConflictError):
    def __init__(self, current_status: StrEnum, requested_status: StrEnum) -> None:
        super().__init__(
            InvalidTransitionBody(
                code="invalid_transition",
                message=f"status cannot change from {current_status} to {requested_status}.",
                current_status=current_status,
            )
        )
