"""Validation of input that FastAPI does not parse, and helpers for field validators."""

from collections.abc import Callable, Hashable, Iterable
from functools import cache
from typing import Any, TypeVar

from pydantic import TypeAdapter, ValidationError
from pydantic_core import PydanticCustomError

from dzifa.errors import InvalidInputError

InputT = TypeVar("InputT")

# Building the adapter of a TypedDict takes milliseconds.
get_type_adapter: Callable[[Any], TypeAdapter[Any]] = cache(TypeAdapter)


def validate_input(schema: type[InputT], values: object) -> InputT:
    """Raises InvalidInputError with the field names of the JSON API, such as `items.0.qty`."""
    adapter: TypeAdapter[InputT] = get_type_adapter(schema)
    try:
        return adapter.validate_python(values)
    except ValidationError as error:
        raise InvalidInputError(
            {".".join(map(str, problem["loc"])): problem["msg"] for problem in error.errors()}
        ) from None


def build_field_error(message: str) -> PydanticCustomError:
    """Return an error for a validator to raise. Pydantic would prefix a ValueError's message."""
    return PydanticCustomError("invalid_value", "{message}", {"message": message})


def check_distinct(values: Iterable[Hashable], *, message: str) -> None:
    """Fail the calling validator with `message` if `values` has a duplicate."""
    items = list(values)
    if len(set(items)) < len(items):
        raise build_field_error(message)


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value
