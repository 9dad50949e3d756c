"""Exceptions in the words that a page shows."""

import re

import structlog
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from dzifa.errors import InvalidInputError, NotFoundError
from dzifa.staff.errors import ManagerRequiredError

logger = structlog.get_logger()

PYDANTIC_TERMS_PATTERN = re.compile(r"^Value error, |^(Input|List|String|Value) | after validation")


class PageError(Exception):
    """A refusal that replaces the page with error.html."""

    def __init__(self, status_code: int, *, title: str, message: str) -> None:
        super().__init__(title)
        self.status_code = status_code
        self.title = title
        self.message = message


def format_field_message(message: str) -> str:
    """Convert "String should have at most 5 characters" to "Should have at most 5 characters."."""
    text = PYDANTIC_TERMS_PATTERN.sub("", message).removesuffix(".")
    return f"{text[:1].upper()}{text[1:]}."


def convert_to_page_error(error: Exception) -> PageError:
    match error:
        case NotFoundError() | RequestValidationError():
            message = "Check the address. The page may have been removed."
            return PageError(404, title="Page not found", message=message)
        case ManagerRequiredError():
            message = "Ask a manager to make this change."
            return PageError(403, title="For managers only", message=message)
        case InvalidInputError():
            message = " ".join(map(format_field_message, error.messages_by_field.values()))
            return PageError(422, title="That did not work", message=message)
        case HTTPException() | ClientDisconnect():
            message = "The form was too large or did not arrive whole. Nothing was changed."
            return PageError(400, title="That did not work", message=message)
        case sqlalchemy_errors.OperationalError() | sqlalchemy_errors.TimeoutError():
            logger.error("database_unavailable", cause=str(error))
            message = "Wait a moment, then reload this page."
            return PageError(503, title="Dzifa is not answering", message=message)
        case _:
            logger.error("page_failed", exc_info=error)
            message = "Reload this page to try again."
            return PageError(500, title="Something went wrong", message=message)
