import tracemalloc
from io import BytesIO

import pytest
from PIL import Image

from dzifa.errors import InvalidInputError
from dzifa.media.service import store_upload
from dzifa.upload_limits import MEGABYTE

MP4_HEADER = b"\x00\x00\x00\x0cftypisom\x00\x00\x00\x08moov\x00\x00\x00\x00mdat"
MP4_CONTENT = MP4_HEADER + bytes(range(256)) * 8192


@pytest.fixture
def upload_file(manager_client):
    async def upload(content):
        files = {"file": ("photo.jpg", content, "image/jpeg")}
        return (await manager_client.post("/staff/media", files=files)).json()

    return upload


@pytest.fixture
def png_content():
    file = BytesIO()
    Image.new("RGB", (8, 8)).save(file, "PNG")
    return file.getvalue()


@pytest.fixture
def video_file(tmp_path):
    with (tmp_path / "tour.mp4").open("w+b") as file:
        file.write(MP4_CONTENT)
        file.seek(0)
        yield file


@pytest.mark.parametrize("field", ["url", "thumbnail_url"])
async def test_picture_is_served_as_immutable_webp(client, upload_file, png_content, field):
    response = await client.get((await upload_file(png_content))[field])

    assert response.headers["content-type"] == "image/webp"
    assert "immutable" in response.headers["cache-control"]


async def test_repeated_upload_adds_no_files(upload_file, png_content, settings):
    await upload_file(png_content)
    await upload_file(png_content)

    assert len(list(settings.media_root.iterdir())) == 2


async def test_video_is_stored_unchanged(client, upload_file):
    response = await client.get((await upload_file(MP4_CONTENT))["url"])

    assert (response.headers["content-type"], response.content) == ("video/mp4", MP4_CONTENT)


async def test_video_is_served_in_ranges(client, upload_file):
    url = (await upload_file(MP4_CONTENT))["url"]

    response = await client.get(url, headers={"Range": "bytes=1000-2999"})

    assert (response.status_code, response.content) == (206, MP4_CONTENT[1000:3000])


async def test_video_is_not_held_in_memory(video_file, tmp_path):
    video_file.truncate(30 * MEGABYTE)

    tracemalloc.start()
    await store_upload(tmp_path, file=video_file)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 5 * MEGABYTE


async def test_video_over_limit_is_refused(video_file, tmp_path):
    video_file.truncate(200 * MEGABYTE + 1)

    with pytest.raises(InvalidInputError, match="200 MB"):
        await store_upload(tmp_path, file=video_file)


async def test_picture_over_limit_is_refused(upload_file, png_content):
    error = await upload_file(png_content.ljust(20 * MEGABYTE + 1))

    assert "20 MB" in error["message"]


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        (b"\x00\x00\x00\x18ftypheic", "HEIC"),
        (b"\x00\x00\x00\x14ftypqt  ", "QuickTime"),
        (b"\x00\x00\x00\x18ftypM4A ", "not a JPEG, PNG or WebP picture, or an MP4 video"),
        (b"<svg></svg>", "not a JPEG, PNG or WebP picture, or an MP4 video"),
        (b"", "empty"),
    ],
)
async def test_other_format_is_refused_with_reason(upload_file, content, expected_reason):
    assert expected_reason in (await upload_file(content))["message"]


async def test_missing_file_names_field(manager_client):
    response = await manager_client.post("/staff/media", data={"file": "photo.jpg"})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "file")


@pytest.mark.parametrize("path", ["/staff/media", "/staff/products/import"])
async def test_guest_upload_is_refused_before_body_is_read(client, path):
    async def generate_chunks():
        yield b"first chunk"

    chunks = generate_chunks()
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await client.post(path, content=chunks, headers=headers)

    assert (response.status_code, await anext(chunks)) == (401, b"first chunk")
