"""The category, showroom, bundle and album pages."""

import pytest

RESOURCES = ["products", "categories", "bundles", "showrooms", "albums"]
PHOTO_URLS = ["/media/first.webp", "/media/second.webp"]


@pytest.fixture
async def album(manager_client):
    photos = [{"url": PHOTO_URLS[1], "caption": "The veranda"}]
    body = {"title": "Coastal", "media_urls": PHOTO_URLS, "photos": photos}
    return (await manager_client.post("/staff/albums", json=body)).json()


@pytest.mark.parametrize("resource", RESOURCES)
async def test_empty_list_has_empty_state(manager_browser, resource):
    assert f"No {resource} yet" in (await manager_browser.get(f"/console/{resource}")).text


@pytest.mark.parametrize(
    ("resource", "noun"),
    list(zip(RESOURCES, ["product", "category", "bundle", "showroom", "album"], strict=True)),
)
async def test_blank_form_is_refused(manager_browser, resource, noun):
    response = await manager_browser.submit_form(f"/console/{resource}/new", f"Save {noun}")

    assert response.status_code == 422
    assert "This is required." in response.text


async def test_create_category_derives_slug(manager_browser, client):
    await manager_browser.submit_form("/console/categories/new", "Save category", name="Wall Art")

    assert (await client.get("/categories")).json()[0]["slug"] == "wall-art"


async def test_category_with_active_products_stays_active(
    manager_browser, category, create_product
):
    await create_product()

    response = await manager_browser.submit_form(
        f"/console/categories/{category.id}", "Save category", active=[]
    )

    assert 'id="active-error" role="alert">Move or deactivate' in response.text


async def test_create_showroom(manager_browser, client):
    values = {"name": "Dzifa Osu", "area": "Osu", "address_line": "7 Oxford St", "hours": "9–5"}

    await manager_browser.submit_form("/console/showrooms/new", "Save showroom", **values)

    assert values.items() <= (await client.get("/showrooms")).json()[0].items()


async def test_deactivate_showroom(manager_browser, showroom, client):
    url = f"/console/showrooms/{showroom.id}"

    await manager_browser.submit_form(url, "Save showroom", active=[])

    assert (await client.get("/showrooms")).json() == []


async def test_create_bundle_with_quantities(manager_browser, create_product, client):
    products = [await create_product(price_pesewas=price) for price in (15000, 8000)]
    items = {"items-product_id": [str(item.id) for item in products], "items-qty": ["2", "1"]}

    await manager_browser.submit_form(
        "/console/bundles/new", "Save bundle", title="Hall", room_type="Hallway", **items
    )

    assert (await client.get("/bundles")).json()[0]["total_pesewas"] == 38000


async def test_bundle_save_keeps_items_changed_meanwhile(
    manager_browser, manager_client, create_product, execute_sql
):
    items = [{"product_id": str((await create_product()).id)}]
    body = {"title": "Hall", "room_type": "Hallway", "items": items}
    bundle = (await manager_client.post("/staff/bundles", json=body)).json()
    page = await manager_browser.get(f"/console/bundles/{bundle['id']}")
    await execute_sql("UPDATE bundle_items SET qty = 3")

    await manager_browser.submit_form(page, "Save bundle", title="Entrance")

    assert await execute_sql("SELECT title, qty FROM bundles, bundle_items") == [("Entrance", 3)]


async def test_create_video_album(manager_browser, client):
    values = {"title": "Tour", "media_urls": ["/media/tour.mp4"]}

    await manager_browser.submit_form("/console/albums/new?kind=video", "Save album", **values)

    assert (values | {"kind": "video"}).items() <= (await client.get("/albums")).json()[0].items()


async def test_reordering_photos_keeps_captions(manager_browser, album, client):
    url = f"/console/albums/{album['id']}"

    await manager_browser.submit_form(url, "Save album", media_urls=PHOTO_URLS[::-1])

    photos = (await client.get("/albums")).json()[0]["photos"]
    assert [photo["caption"] for photo in photos] == ["The veranda", None]


async def test_photo_save_keeps_other_photos(manager_browser, album, client):
    url = f"/console/albums/{album['id']}/photo?url={PHOTO_URLS[0]}"

    await manager_browser.submit_form(url, "Save photo", caption="The hall")

    photos = (await client.get("/albums")).json()[0]["photos"]
    assert [photo["caption"] for photo in photos] == ["The hall", "The veranda"]


async def test_tag_percentages_are_stored_as_fractions(
    manager_browser, album, create_product, client
):
    product_id = str((await create_product()).id)
    url = f"/console/albums/{album['id']}/photo?url={PHOTO_URLS[0]}"
    tag = {"tags-product_id": product_id, "tags-x": "25", "tags-y": "62.5"}

    await manager_browser.submit_form(url, "Save photo", **tag)

    photos = (await client.get("/albums")).json()[0]["photos"]
    assert photos[0]["tags"] == [{"product_id": product_id, "x": 0.25, "y": 0.625}]
