from typing import Literal

from pydantic import BaseModel

from dzifa.errors import ApiError, ErrorBody, InvalidInputError

MAX_LISTED_ERRORS = 1000


class InvalidFileError(InvalidInputError):
    """The file cannot be read as a product sheet at all."""

    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


class CellError(BaseModel):
    """`row` is the number that a spreadsheet program shows."""

    row: int
    column: str
    message: str

    def __str__(self) -> str:
        return f"Row {self.row}, {self.column}: {self.message}"


class InvalidRowsBody(ErrorBody):
    code: Literal["invalid_rows"]
    errors: list[CellError]


class InvalidRowsError(ApiError):
    status_code = 422

    def __init__(self, errors: list[CellError]) -> None:
        self.errors = errors[:MAX_LISTED_ERRORS]
        message = "Nothing was imported. Correct the listed cells and import the file again."
        if len(errors) > MAX_LISTED_ERRORS:
            message += f" Only the first {MAX_LISTED_ERRORS:,} are listed."
        super().__init__(InvalidRowsBody(code="invalid_rows", message=message, errors=self.errors))
