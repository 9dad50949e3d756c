"""Form parsing, and the multipart `file` field of an upload route.

FastAPI parses an UploadFile parameter before it runs any dependency, which would let a guest
write a whole upload to disk. UploadedFile is parsed after the route's authorisation.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, BinaryIO

from fastapi import Depends, Request
from starlette.datastructures import FormData, UploadFile
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from dzifa.errors import InvalidInputError

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
UPLOAD_OPENAPI_EXTRA = {
    "requestBody": {
        "required": True,
        "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
    }
}


@asynccontextmanager
async def open_form(request: Request, *, max_fields: int = 1000) -> AsyncIterator[FormData]:
    """Parse a form that has at most one file, and close that file after the block."""
    try:
        form_data = await request.form(max_files=1, max_fields=max_fields)
    except ClientDisconnect:
        raise HTTPException(400, "The request body is incomplete.") from None
    except UnicodeError:
        raise HTTPException(400, "The charset in Content-Type cannot decode the form.") from None
    try:
        yield form_data
    finally:
        await form_data.close()


async def receive_file(request: Request) -> AsyncIterator[BinaryIO]:
    async with open_form(request, max_fields=10) as form_data:
        upload = form_data.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidInputError({"file": "Send a file in the multipart field `file`."})
        yield upload.file


UploadedFile = Annotated[BinaryIO, Depends(receive_file)]
