"""Loads the demo catalogue in dev/seed/."""

import asyncio
import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev import logins
from dzifa.catalog.models import Bundle, BundleItem, Category, Product, Showroom
from dzifa.media.service import store_image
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


async def store_seed_images(media_root: Path) -> dict[str, str]:
    """Store each picture as an upload would be. Returns URLs by the path in catalog.json."""
    paths = sorted(SEED_DIRECTORY.glob("images/*/*.webp"))
    urls = await asyncio.gather(
        *(store_image(media_root, content=path.read_bytes()) for path in paths)
    )
    relative_paths = [path.relative_to(SEED_DIRECTORY).as_posix() for path in paths]
    return dict(zip(relative_paths, urls, strict=True))


def build_category(record: Record, image_urls: dict[str, str]) -> Category:
    return Category(
        slug=record["slug"],
        name=record["name"],
        sort=record["sort"],
        image_url=image_urls[record["image"]],
    )


def build_product(record: Record, category: Category, image_urls: dict[str, str]) -> Product:
    # Dating products by their number within the category mixes the categories in new arrivals.
    age = timedelta(days=int(record["sku"][-3:]), hours=category.sort)
    return Product(
        **{field: record.get(field) for field in COPIED_PRODUCT_FIELDS},
        category=category,
        image_urls=[image_urls[path] for path in record["images"]],
        created_at=datetime.now(UTC) - age,
    )


def build_bundle(
    record: Record, products: dict[str, Product], image_urls: dict[str, str]
) -> Bundle:
    return Bundle(
        title=record["title"],
        room_type=record["room_type"],
        description=record["description"],
        cover_url=image_urls[record["cover"]],
        items=[
            BundleItem(product=products[item["product"]], qty=item["qty"], position=position)
            for position, item in enumerate(record["items"])
        ],
    )


def build_showroom(record: Record) -> Showroom:
    return Showroom(**{field: record[field] for field in ("name", "area", "address_line", "hours")})


async def seed_if_empty(session: AsyncSession, media_root: Path) -> None:
    if await session.scalar(select(Category.id).limit(1)):
        return
    catalog = json.loads((SEED_DIRECTORY / "catalog.json").read_bytes())
    image_urls = await store_seed_images(media_root)
    categories = {
        record["slug"]: build_category(record, image_urls) for record in catalog["categories"]
    }
    products = {
        record["slug"]: build_product(record, categories[record["category"]], image_urls)
        for record in catalog["products"]
    }
    session.add_all(products.values())
    # Bundles are listed newest first, so the first one in catalog.json is inserted last.
    for record in reversed(catalog["bundles"]):
        session.add(build_bundle(record, products, image_urls))
    session.add_all(map(build_showroom, catalog["showrooms"]))
    for role, email in logins.EMAILS_BY_ROLE.items():
        await create_staff_member(session, email=email, password=logins.PASSWORD, role=role)
