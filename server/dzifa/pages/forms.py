"""Forms that convert typed text to values, and leave the limits to the API's schemas."""

import math
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from hashlib import sha256
from typing import Any, ClassVar, TypeVar

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData
from wtforms import Form

from dzifa.database import Database
from dzifa.errors import ApiError, InvalidInputError, NotFoundError, RateLimitedBody
from dzifa.pages.errors import format_field_message
from dzifa.validation import validate_input

InputT = TypeVar("InputT")

REQUIRED_MESSAGE = "This is required."
# The name of an error that belongs to no field.
FORM_ERROR = ""


def hash_field_value(name: str, value: object) -> str:
    """An empty input posts "" for a stored None, so the two have one hash."""
    return sha256(to_json([name, None if value == "" else value])).hexdigest()[:16]


class PageForm(Form):  # type: ignore[misc]
    # The field name and the message to show for an ApiError, by its code.
    messages_by_error_code: ClassVar[dict[str, tuple[str, str]]] = {}
    # The form's name for a schema field, where the two differ.
    field_aliases: ClassVar[dict[str, str]] = {}

    def __init__(self, form_data: FormData | None = None, **options: Any) -> None:
        """`options` are those of wtforms.Form, such as `obj` for the initial values."""
        self.status_code = 200
        # Keyed by the schema's field path, such as `name` or `items.0.qty`.
        self.error_messages: dict[str, str] = {}
        if form_data is None:
            super().__init__(**options)
            self.initial_hashes = " ".join(hash_field_value(*item) for item in self.data.items())
        else:
            text_items = [item for item in form_data.multi_items() if isinstance(item[1], str)]
            super().__init__(FormData(text_items), **options)
            self.initial_hashes = str(form_data.get("initial_hashes", ""))

    def parse_input(self, schema: type[InputT], **extra_values: object) -> InputT:
        return self.parse_values(schema, self.data | extra_values)

    def parse_changes(self, schema: type[InputT], **extra_values: object) -> InputT:
        return self.parse_values(schema, self.get_changed_values() | extra_values)

    def get_changed_values(self) -> dict[str, Any]:
        """Compare with the values that the page first showed, not with the stored ones.

        An untouched field then cannot undo a change that was made while the page was open.
        """
        hashes = self.initial_hashes.split()
        return dict(item for item in self.data.items() if hash_field_value(*item) not in hashes)

    def parse_values(self, schema: type[InputT], values: dict[str, Any]) -> InputT:
        """Raises one InvalidInputError for the conversion errors and the schema's errors."""
        self.validate()
        conversion_messages = {field.name: field.errors[0] for field in self if field.errors}
        try:
            result = validate_input(schema, values)
        except InvalidInputError as error:
            schema_messages = {
                path: REQUIRED_MESSAGE if self.is_blank(path) else message
                for path, message in error.messages_by_field.items()
            }
            raise InvalidInputError(schema_messages | conversion_messages) from None
        if conversion_messages:
            raise InvalidInputError(conversion_messages)
        return result

    def is_blank(self, path: str) -> bool:
        name = self.field_aliases.get(path, path)
        return name in self and not "".join(self[name].raw_data or []).strip()

    def describe_error(self, error: ApiError) -> dict[str, str]:
        if isinstance(error, InvalidInputError):
            return error.messages_by_field
        if isinstance(error.body, RateLimitedBody):
            minutes = math.ceil(error.body.retry_after_seconds / 60)
            return {FORM_ERROR: f"Too many attempts. Try again in {minutes} min."}
        default = (FORM_ERROR, error.body.message)
        name, message = self.messages_by_error_code.get(error.body.code, default)
        return {name: message}

    @contextmanager
    def capture_errors(self) -> Iterator[None]:
        """Record a refusal on the form, and continue after the block."""
        try:
            yield
        except NotFoundError:
            raise
        except ApiError as error:
            self.status_code = error.status_code
            for schema_path, message in self.describe_error(error).items():
                path = self.field_aliases.get(schema_path, schema_path)
                has_field = path.partition(".")[0] in self
                self.error_messages[path if has_field else FORM_ERROR] = format_field_message(
                    message
                )

    def get_error(self, path: str) -> str | None:
        """Return the first message for `path` or a path under it: `items.0` has `items.0.qty`."""
        for error_path, message in self.error_messages.items():
            if f"{error_path}.".startswith(f"{path}."):
                return message
        return None


@asynccontextmanager
async def open_form_transaction(database: Database, form: PageForm) -> AsyncIterator[AsyncSession]:
    """Commit the block. On a refusal, roll back, record it on `form` and continue after it."""
    with form.capture_errors():
        async with database.open_write_session() as session:
            yield session
