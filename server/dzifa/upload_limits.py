"""Size limits of uploaded files, and the paths that accept a body above the default limit."""

from io import SEEK_END
from typing import BinaryIO

from dzifa.errors import InvalidInputError

MEGABYTE = 1024 * 1024

MAX_IMAGE_BYTES = 20 * MEGABYTE
MAX_VIDEO_BYTES = 200 * MEGABYTE
MAX_SPREADSHEET_BYTES = 30 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 64 * 1024

MAX_BODY_BYTES_BY_PATH = {
    "/staff/media": MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/staff/products/import": MAX_SPREADSHEET_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/console/uploads": MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/console/products/import": MAX_SPREADSHEET_BYTES + MULTIPART_OVERHEAD_BYTES,
}


def check_file_size(file: BinaryIO, *, max_bytes: int) -> None:
    """Raise InvalidInputError if `file` exceeds `max_bytes`. Leaves its position at 0."""
    size_bytes = file.seek(0, SEEK_END)
    file.seek(0)
    if size_bytes > max_bytes:
        message = f"The file is larger than the limit of {max_bytes // MEGABYTE} MB."
        raise InvalidInputError({"file": message})
