"""Validation of an uploaded MP4's structure."""

from collections.abc import Iterator
from io import SEEK_END
from itertools import islice
from typing import BinaryIO

from dzifa.errors import InvalidInputError

# The sample index and the sample data. A player needs both.
REQUIRED_BOX_TYPES = {b"moov", b"mdat"}
MAX_INSPECTED_BOX_COUNT = 100
BOX_HEADER_BYTES = 8
# Special values of a box's 32-bit size field.
SIZE_TO_END_OF_FILE = 0
SIZE_IN_NEXT_64_BITS = 1


def iterate_box_types(file: BinaryIO) -> Iterator[bytes]:
    """Yield the type of each top-level box, stopping before the first incomplete one."""
    file_bytes = file.seek(0, SEEK_END)
    offset = 0
    while offset < file_bytes:
        file.seek(offset)
        box_bytes = int.from_bytes(file.read(4))
        box_type = file.read(4)
        if box_bytes == SIZE_TO_END_OF_FILE:
            box_bytes = file_bytes - offset
        elif box_bytes == SIZE_IN_NEXT_64_BITS:
            box_bytes = int.from_bytes(file.read(8))
        if not BOX_HEADER_BYTES <= box_bytes <= file_bytes - offset:
            return
        yield box_type
        offset += box_bytes


def check_video_complete(file: BinaryIO) -> None:
    """Raise InvalidInputError if `file` lacks a required box. Leaves its position at 0."""
    box_types = set(islice(iterate_box_types(file), MAX_INSPECTED_BOX_COUNT))
    file.seek(0)
    if not box_types.issuperset(REQUIRED_BOX_TYPES):
        raise InvalidInputError({"file": "The video is damaged or incomplete. Export it again."})
