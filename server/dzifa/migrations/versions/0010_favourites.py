"""Favourites and the product changes behind their alerts"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

PRODUCT_TRIGGER = """
CREATE FUNCTION record_product_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM favourites WHERE product_id = OLD.id) THEN
        INSERT INTO product_changes (product_id, old_price_pesewas, was_available)
        VALUES (OLD.id, OLD.price_pesewas, OLD.active AND OLD.stock_qty > 0);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER record_change AFTER UPDATE ON products
FOR EACH ROW WHEN (
    OLD.price_pesewas <> NEW.price_pesewas
    OR (OLD.active AND OLD.stock_qty > 0) <> (NEW.active AND NEW.stock_qty > 0)
)
EXECUTE FUNCTION record_product_change();
"""


def upgrade() -> None:
    op.create_table(
        "favourites",
        sa.Column("profile_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_favourites_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_favourites_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "product_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_product_id"), "favourites", ["product_id"])
    op.create_table(
        "product_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("old_price_pesewas", sa.BigInteger(), nullable=False),
        sa.Column("was_available", sa.Boolean(), nullable=False),
        sa.Column(
            "changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_changes")),
    )
    op.execute(PRODUCT_TRIGGER)
