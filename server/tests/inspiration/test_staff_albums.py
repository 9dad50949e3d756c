from uuid import uuid4

import pytest

from dzifa.inspiration import editing

SOFA_URL = "/media/sofa.webp"
TABLE_URL = "/media/table.webp"
VIDEO_URL = "/media/tour.mp4"


def build_photo(url, *product_ids, x=0.5):
    tags = [{"product_id": str(product_id), "x": x, "y": 1} for product_id in product_ids]
    return {"url": url, "caption": f"Caption of {url}", "tags": tags}


@pytest.fixture
def post_album(manager_client):
    async def post(**fields):
        body = {"title": "Living Room", "media_urls": [SOFA_URL, TABLE_URL]}
        return (await manager_client.post("/staff/albums", json=body | fields)).json()

    return post


@pytest.fixture
def patch_album(manager_client):
    """Send `changes` and return the album as it is then listed."""

    async def patch(album, **changes):
        await manager_client.patch(f"/staff/albums/{album['id']}", json=changes)
        return (await manager_client.get("/staff/albums")).json()[0]

    return patch


async def test_created_video_album_is_public(client, create_product, post_album):
    product_ids = [str((await create_product()).id)]

    album = await post_album(kind="video", media_urls=[VIDEO_URL], product_ids=product_ids)

    assert (await client.get("/albums")).json() == [album]


async def test_edit_keeps_tags_of_inactive_product(create_product, post_album, patch_album):
    product = await create_product(active=False)
    album = await post_album(photos=[build_photo(SOFA_URL, product.id)])

    album = await patch_album(album, title="Veranda")

    assert (album["title"], len(album["photos"][0]["tags"])) == ("Veranda", 1)


async def test_photos_replace_tags(create_product, post_album, patch_album):
    product = await create_product()
    album = await post_album(photos=[build_photo(SOFA_URL, product.id, x=0.1)])

    album = await patch_album(album, photos=[build_photo(SOFA_URL, product.id, x=0.9)])

    assert [tag["x"] for tag in album["photos"][0]["tags"]] == [0.9]


async def test_caption_follows_reordered_photo(post_album, patch_album):
    album = await post_album(photos=[build_photo(SOFA_URL)])

    album = await patch_album(album, media_urls=[TABLE_URL, SOFA_URL])

    assert [photo["caption"] for photo in album["photos"]] == [None, f"Caption of {SOFA_URL}"]


async def test_removed_photo_loses_tags(create_product, post_album, patch_album, execute_sql):
    album = await post_album(photos=[build_photo(SOFA_URL, (await create_product()).id)])

    await patch_album(album, media_urls=[TABLE_URL])

    assert await execute_sql("SELECT x FROM photo_tags") == []


async def test_refused_edit_changes_nothing(post_album, patch_album):
    album = await post_album()

    assert await patch_album(album, title="Tour", kind="video") == album


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"media_urls": []}, "media_urls"),
        ({"media_urls": [VIDEO_URL]}, "media_urls"),
        ({"kind": "video", "media_urls": [SOFA_URL]}, "media_urls"),
        ({"product_ids": [str(uuid4())]}, "product_ids.0"),
        ({"photos": [build_photo("/media/other.webp")]}, "photos.0.url"),
        ({"photos": [build_photo(SOFA_URL)] * 2}, "photos"),
        ({"photos": [build_photo(SOFA_URL, uuid4())]}, "photos.0.tags.0.product_id"),
        ({"photos": [build_photo(SOFA_URL, *[uuid4()] * 2)]}, "photos.0.tags"),
        ({"photos": [build_photo(SOFA_URL, uuid4(), x=1.1)]}, "photos.0.tags.0.x"),
    ],
)
async def test_invalid_album_names_field(post_album, fields, expected_field):
    assert (await post_album(**fields))["fields"][0]["field"] == expected_field


async def test_product_limit_counts_linked_and_tagged_products(
    create_product, post_album, monkeypatch
):
    monkeypatch.setattr(editing, "MAX_ALBUM_PRODUCT_COUNT", 1)
    rug, lamp = await create_product(), await create_product()

    error = await post_album(product_ids=[str(rug.id)], photos=[build_photo(SOFA_URL, lamp.id)])

    assert "at most 1 different products" in error["message"]


async def test_photo_album_refuses_upper_case_video_extension(manager_client):
    body = {"title": "Living room", "media_urls": ["https://example.com/TOUR.MP4"]}

    response = await manager_client.post("/staff/albums", json=body)

    assert "cannot hold a video" in response.json()["message"]
