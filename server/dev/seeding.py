"""Loads the demo catalogue in dev/seed/."""

import asyncio
import json
from datetime import UTC, datetime, timedelta
from io import BytesIO
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev import logins
from dzifa.catalog.models import Bundle, BundleItem, Category, Product, Showroom
from dzifa.inspiration.models import Album, AlbumKind, AlbumPhoto, PhotoTag
from dzifa.media.service import store_upload
from dzifa.staff.service import create_staff_member

SEED_DIRECTORY = Path(__file__).parent / "seed"
COPIED_PRODUCT_FIELDS = (
    "sku",
    "name",
    "description",
    "price_pesewas",
    "stock_qty",
    "width_cm",
    "depth_cm",
    "height_cm",
    "materials",
    "tags",
)

Record = dict[str, Any]


async def store_seed_media(media_root: Path) -> dict[str, str]:
    """Store each picture and video as an upload. Returns URLs by the path in catalog.json."""
    paths = [*SEED_DIRECTORY.glob("images/*/*.webp"), *SEED_DIRECTORY.glob("videos/*.mp4")]
    uploads = await asyncio.gather(
        *(store_upload(media_root, file=BytesIO(path.read_bytes())) for path in paths)
    )
    return {
        path.relative_to(SEED_DIRECTORY).as_posix(): upload.url
        for path, upload in zip(paths, uploads, strict=True)
    }


def build_category(record: Record, media_urls: dict[str, str]) -> Category:
    return Category(
        slug=record["slug"],
        name=record["name"],
        sort=record["sort"],
        image_url=media_urls[record["image"]],
    )


def build_product(record: Record, category: Category, media_urls: dict[str, str]) -> Product:
    # Dating products by their number within the category mixes the categories in new arrivals.
    age = timedelta(days=int(record["sku"][-3:]), hours=category.sort)
    return Product(
        **{field: record.get(field) for field in COPIED_PRODUCT_FIELDS},
        category=category,
        image_urls=[media_urls[path] for path in record["images"]],
        created_at=datetime.now(UTC) - age,
    )


def build_bundle(
    record: Record, products: dict[str, Product], media_urls: dict[str, str]
) -> Bundle:
    return Bundle(
        title=record["title"],
        room_type=record["room_type"],
        description=record["description"],
        cover_url=media_urls[record["cover"]],
        items=[
            BundleItem(product=products[item["product"]], qty=item["qty"], position=position)
            for position, item in enumerate(record["items"])
        ],
    )


def build_photo(
    record: Record, products: dict[str, Product], media_urls: dict[str, str]
) -> AlbumPhoto:
    return AlbumPhoto(
        url=media_urls[record["image"]],
        caption=record["caption"],
        tags=[
            PhotoTag(product_id=products[tag["product"]].id, x=tag["x"], y=tag["y"], position=index)
            for index, tag in enumerate(record["tags"])
        ],
    )


def build_album(record: Record, products: dict[str, Product], media_urls: dict[str, str]) -> Album:
    album = Album(
        title=record["title"], kind=AlbumKind(record["kind"]), cover_url=media_urls[record["cover"]]
    )
    if album.kind is AlbumKind.VIDEO:
        album.media_urls = [media_urls[record["video"]]]
        album.product_ids = [products[slug].id for slug in record["products"]]
    else:
        album.photos = [build_photo(photo, products, media_urls) for photo in record["photos"]]
        album.media_urls = [photo.url for photo in album.photos]
    return album


def build_showroom(record: Record) -> Showroom:
    fields = ("name", "area", "address_line", "phone", "hours")
    return Showroom(**{field: record[field] for field in fields})


async def seed_if_empty(session: AsyncSession, media_root: Path) -> None:
    if await session.scalar(select(Category.id).limit(1)):
        return
    catalog = json.loads((SEED_DIRECTORY / "catalog.json").read_bytes())
    media_urls = await store_seed_media(media_root)
    categories = {
        record["slug"]: build_category(record, media_urls) for record in catalog["categories"]
    }
    products = {
        record["slug"]: build_product(record, categories[record["category"]], media_urls)
        for record in catalog["products"]
    }
    session.add_all(products.values())
    await session.flush()
    # Bundles and albums are listed newest first, so the first in catalog.json is inserted last.
    for record in reversed(catalog["bundles"]):
        session.add(build_bundle(record, products, media_urls))
    for record in reversed(catalog["albums"]):
        session.add(build_album(record, products, media_urls))
    session.add_all(map(build_showroom, catalog["showrooms"]))
    for role, email in logins.EMAILS_BY_ROLE.items():
        await create_staff_member(session, email=email, password=logins.PASSWORD, role=role)
