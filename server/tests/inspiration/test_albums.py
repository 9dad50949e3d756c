from uuid import uuid4

import pytest

from dzifa.inspiration.models import Album, AlbumKind, AlbumPhoto, PhotoTag

PHOTO_URL = f"/media/{'a' * 32}.webp"
THUMBNAIL_URL = f"/media/{'a' * 32}-thumb.webp"


@pytest.fixture
def create_album(save_entity):
    async def create(*tagged_products, **fields):
        tags = [PhotoTag(product_id=product.id, x=0.25, y=0.5) for product in tagged_products]
        defaults = {
            "title": "Sunlit Living Room",
            "media_urls": [PHOTO_URL],
            "photos": [AlbumPhoto(url=PHOTO_URL, caption="Afternoon sun", tags=tags)],
        }
        return await save_entity(Album(**defaults | fields))

    return create


async def test_photo_has_thumbnail_caption_and_tags(client, create_product, create_album):
    product = await create_product()
    await create_album(product)

    [album] = (await client.get("/albums")).json()

    assert album["photos"] == [
        {
            "url": PHOTO_URL,
            "thumbnail_url": THUMBNAIL_URL,
            "caption": "Afternoon sun",
            "tags": [{"product_id": str(product.id), "x": 0.25, "y": 0.5}],
        }
    ]


async def test_product_ids_include_tagged_products(client, create_product, create_album):
    linked_product, tagged_product = await create_product(), await create_product()
    await create_album(linked_product, tagged_product, product_ids=[linked_product.id])

    [album] = (await client.get("/albums")).json()

    assert album["product_ids"] == [str(linked_product.id), str(tagged_product.id)]


async def test_inactive_and_unknown_products_are_omitted(client, create_product, create_album):
    await create_album(await create_product(active=False), product_ids=[uuid4()])

    [album] = (await client.get("/albums")).json()

    assert (album["product_ids"], album["photos"][0]["tags"]) == ([], [])


async def test_inactive_album_is_omitted(client, create_album):
    await create_album(active=False)

    assert (await client.get("/albums")).json() == []


async def test_albums_are_listed_newest_first(client, create_album):
    await create_album(title="Older")
    await create_album(title="Newer")

    albums = (await client.get("/albums")).json()

    assert [album["title"] for album in albums] == ["Newer", "Older"]


async def test_album_without_cover_has_thumbnail_of_first_photo(client, create_album):
    await create_album(cover_url=None)

    [album] = (await client.get("/albums")).json()

    assert album["thumbnail_url"] == THUMBNAIL_URL


async def test_video_album_has_no_photos(client, create_album):
    await create_album(kind=AlbumKind.VIDEO, media_urls=["/media/tour.mp4"], photos=[])

    [album] = (await client.get("/albums")).json()

    assert (album["photos"], album["thumbnail_url"]) == ([], None)


async def test_album_inserted_in_sql_is_listed(client, execute_sql, create_product):
    product = await create_product()
    url = "https://example.com/veranda.jpg"
    await execute_sql(
        "INSERT INTO albums (title, kind, cover_url, media_urls, product_ids) "
        "VALUES ('Veranda', 'photo', :url, :media_urls, :product_ids)",
        url=url,
        media_urls=[url],
        product_ids=[product.id],
    )

    [album] = (await client.get("/albums")).json()

    assert album["product_ids"] == [str(product.id)]
    assert album["photos"] == [{"url": url, "thumbnail_url": url, "caption": None, "tags": []}]
