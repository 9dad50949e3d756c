from collections.abc import Iterable
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    FetchedValue,
    ForeignKey,
    Index,
    Numeric,
    Text,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from dzifa.media.urls import get_thumbnail_url
from dzifa.models import (
    GIN_OPTIONS,
    ActiveFlag,
    Base,
    PesewasColumn,
    Timestamp,
    UuidKey,
    create_enum_type,
    create_trigram_index,
)
from dzifa.schemas import MAX_PRICE_PESEWAS

Centimetres = Annotated[float, mapped_column(Numeric(7, 2, asdecimal=False))]

# The columns after id let PostgreSQL apply a list's filters without reading the table.
FILTER_COLUMNS = ("active", "width_cm", "depth_cm", "height_cm")
PRICE_INDEX_COLUMNS = ("price_pesewas", "id", *FILTER_COLUMNS)
DATE_INDEX_COLUMNS = ("created_at", "id", "price_pesewas", *FILTER_COLUMNS)


class Availability(StrEnum):
    IN_STOCK = "in_stock"
    LOW_STOCK = "low_stock"
    OUT_OF_STOCK = "out_of_stock"


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[UuidKey]
    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    sort: Mapped[int] = mapped_column(server_default="0")
    image_url: Mapped[str | None]
    active: Mapped[ActiveFlag]

    @property
    def thumbnail_url(self) -> str | None:
        return get_thumbnail_url(self.image_url)


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint(f"price_pesewas BETWEEN 0 AND {MAX_PRICE_PESEWAS}", name="price_range"),
        CheckConstraint("stock_qty >= 0", name="stock_not_negative"),
        CheckConstraint("least(width_cm, depth_cm, height_cm) > 0", name="dimensions_positive"),
        CheckConstraint("array_position(tags || image_urls, NULL) IS NULL", name="no_null_items"),
        Index("ix_products_by_price", *PRICE_INDEX_COLUMNS),
        Index("ix_products_by_date", *DATE_INDEX_COLUMNS),
        Index("ix_products_category_by_price", "category_id", *PRICE_INDEX_COLUMNS),
        Index("ix_products_category_by_date", "category_id", *DATE_INDEX_COLUMNS),
        Index(None, "search_vector", postgresql_using="gin", postgresql_with=GIN_OPTIONS),
        create_trigram_index("sku", name="ix_products_sku_trigrams"),
    )
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[UuidKey]
    sku: Mapped[str] = mapped_column(
        unique=True, server_default=text("('DZ-' || upper(right(gen_random_uuid()::text, 12)))")
    )
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"))
    name: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    price_pesewas: Mapped[PesewasColumn]
    # Units free to sell: open orders are already subtracted.
    stock_qty: Mapped[int] = mapped_column(server_default="0")
    availability: Mapped[Availability] = mapped_column(
        create_enum_type(Availability),
        Computed(
            "CASE WHEN stock_qty = 0 THEN 'out_of_stock' "
            "WHEN stock_qty <= 3 THEN 'low_stock' ELSE 'in_stock' END",
            persisted=True,
        ),
    )
    width_cm: Mapped[Centimetres | None]
    depth_cm: Mapped[Centimetres | None]
    height_cm: Mapped[Centimetres | None]
    materials: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(server_default="{}")
    image_urls: Mapped[list[str]] = mapped_column(server_default="{}")
    active: Mapped[ActiveFlag]
    created_at: Mapped[Timestamp]
    # Triggers maintain the next two columns, so that edits made in SQL update them too.
    updated_at: Mapped[Timestamp] = mapped_column(server_onupdate=FetchedValue())
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    category: Mapped[Category] = relationship(lazy="raise")

    @property
    def thumbnail_url(self) -> str | None:
        return get_thumbnail_url(self.image_urls[0]) if self.image_urls else None

    @property
    def available_qty(self) -> int:
        """Units that a customer can order now."""
        return self.stock_qty if self.active else 0


# SKUs that differ only in case or in surrounding spaces identify one product.
NORMALIZED_SKU = func.lower(func.btrim(Product.sku))
Index("uq_products_normalized_sku", NORMALIZED_SKU, unique=True)


class SearchWord(Base):
    """A word of the active products. `refresh_search_vocabulary` maintains the table."""

    __tablename__ = "search_words"
    __table_args__ = (create_trigram_index("word"),)

    # The C collation lets a prefix search use the primary key.
    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    product_count: Mapped[int]


class ProductItemMixin:
    """A product and its quantity in an ordered list, at the product's current price."""

    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    qty: Mapped[int] = mapped_column(server_default="1")
    position: Mapped[int] = mapped_column(server_default="0")

    @declared_attr
    def product(self) -> Mapped[Product]:
        return relationship(lazy="raise")

    @property
    def line_total_pesewas(self) -> int:
        return self.product.price_pesewas * self.qty


def sum_available_items(items: Iterable[ProductItemMixin]) -> int:
    """Return the sum of the line totals of the items that can be ordered."""
    return sum(item.line_total_pesewas for item in items if item.product.available_qty)


class BundleItem(ProductItemMixin, Base):
    __tablename__ = "bundle_items"
    __table_args__ = (CheckConstraint("qty > 0", name="qty_positive"),)

    bundle_id: Mapped[UUID] = mapped_column(
        ForeignKey("bundles.id", ondelete="CASCADE"), primary_key=True
    )


class Bundle(Base):
    __tablename__ = "bundles"

    id: Mapped[UuidKey]
    title: Mapped[str]
    room_type: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    cover_url: Mapped[str | None]
    active: Mapped[ActiveFlag]
    created_at: Mapped[Timestamp]

    items: Mapped[list[BundleItem]] = relationship(
        lazy="raise",
        order_by=(BundleItem.position, BundleItem.product_id),
        cascade="all, delete-orphan",
    )

    @property
    def thumbnail_url(self) -> str | None:
        return get_thumbnail_url(self.cover_url)

    @property
    def item_count(self) -> int:
        return len(self.items)

    @property
    def total_pesewas(self) -> int:
        return sum_available_items(self.items)


class Showroom(Base):
    __tablename__ = "showrooms"

    id: Mapped[UuidKey]
    name: Mapped[str]
    area: Mapped[str]
    address_line: Mapped[str]
    hours: Mapped[str]
    phone: Mapped[str | None]
    active: Mapped[ActiveFlag]
