"""The multipart `file` field of an upload route.

FastAPI parses an UploadFile parameter before it runs any dependency, which would let a guest
write a whole upload to disk. This dependency runs after the route's authorisation.
"""

from collections.abc import AsyncIterator
from typing import Annotated, BinaryIO

from fastapi import Depends, Request
from starlette.datastructures import UploadFile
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


async def receive_file(request: Request) -> AsyncIterator[BinaryIO]:
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError({"file": "Send a file in the multipart field `file`."})
            yield upload.file
    except ClientDisconnect:
        raise InvalidInputError({"file": "The upload was interrupted."}) from None


UploadedFile = Annotated[BinaryIO, Depends(receive_file)]
