"""Albums and SKU indexes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "albums",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "photo",
                "video",
                name="albumkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="photo",
            nullable=False,
        ),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("media_urls", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("product_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("active", sa.Boolean(), server_default="true", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "array_position(media_urls, NULL) IS NULL", name=op.f("ck_albums_no_null_media_urls")
        ),
        sa.CheckConstraint(
            "array_position(product_ids, NULL) IS NULL", name=op.f("ck_albums_no_null_product_ids")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_albums")),
    )
    op.create_table(
        "album_photos",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("album_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["album_id"], ["albums.id"], name=op.f("fk_album_photos_album_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_album_photos")),
    )
    op.create_index(op.f("ix_album_photos_album_id"), "album_photos", ["album_id"], unique=False)
    op.create_table(
        "photo_tags",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("position", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1", name=op.f("ck_photo_tags_coordinate_range")
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["album_photos.id"],
            name=op.f("fk_photo_tags_photo_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_photo_tags_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("photo_id", "product_id", name=op.f("pk_photo_tags")),
    )
    op.create_index(op.f("ix_photo_tags_product_id"), "photo_tags", ["product_id"], unique=False)

    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        "uq_products_normalized_sku", "products", [sa.text("lower(btrim(sku))")], unique=True
    )
    op.create_index(
        "ix_products_sku_trigrams",
        "products",
        ["sku"],
        postgresql_using="gin",
        postgresql_ops={"sku": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
