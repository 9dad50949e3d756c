from io import BytesIO

import pytest

from dzifa.errors import InvalidInputError
from dzifa.media.service import store_video

FTYP_BOX = b"\x00\x00\x00\x0cftypisom"
MOOV_BOX = b"\x00\x00\x00\x0dmoovindex"
MDAT_BOX = b"\x00\x00\x00\x0fmdatsamples"


@pytest.mark.parametrize(
    "boxes",
    [
        pytest.param(MOOV_BOX + MDAT_BOX, id="moov_first"),
        pytest.param(MDAT_BOX + MOOV_BOX, id="moov_last"),
        pytest.param(MOOV_BOX + b"\x00\x00\x00\x00mdatsamples", id="size_to_end_of_file"),
        pytest.param(b"\x00\x00\x00\x01mdat" + (16).to_bytes(8) + MOOV_BOX, id="64_bit_size"),
        pytest.param(MOOV_BOX + MDAT_BOX + b"vendor trailer", id="trailing_bytes"),
    ],
)
async def test_complete_video_is_stored(tmp_path, boxes):
    await store_video(tmp_path, file=BytesIO(FTYP_BOX + boxes))

    assert [path.read_bytes() for path in tmp_path.glob("*.mp4")] == [FTYP_BOX + boxes]


@pytest.mark.parametrize(
    "boxes",
    [
        pytest.param(MOOV_BOX + MDAT_BOX[:-1], id="truncated_mdat"),
        pytest.param(MDAT_BOX + MOOV_BOX[:-1], id="truncated_moov"),
        pytest.param(MDAT_BOX, id="missing_moov"),
    ],
)
async def test_incomplete_video_is_refused(tmp_path, boxes):
    with pytest.raises(InvalidInputError, match="damaged or incomplete"):
        await store_video(tmp_path, file=BytesIO(FTYP_BOX + boxes))
