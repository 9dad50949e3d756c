"""Filter columns in the product list indexes"""

from alembic import op

revision = "0012"
down_revision = "0011"

FILTER_COLUMNS = ["active", "width_cm", "depth_cm", "height_cm"]
PRICE_INDEX_COLUMNS = ["price_pesewas", "id", *FILTER_COLUMNS]
DATE_INDEX_COLUMNS = ["created_at", "id", "price_pesewas", *FILTER_COLUMNS]


def upgrade() -> None:
    op.drop_index("ix_products_price_pesewas_id")
    op.drop_index("ix_products_created_at_id")
    op.drop_index("ix_products_category_id_price_pesewas_id")
    op.drop_index("ix_products_category_id_created_at_id")
    for suffix, columns in (("by_price", PRICE_INDEX_COLUMNS), ("by_date", DATE_INDEX_COLUMNS)):
        op.create_index(f"ix_products_{suffix}", "products", columns)
        op.create_index(f"ix_products_category_{suffix}", "products", ["category_id", *columns])
    # A trigger sets the column. With a default, SQLAlchemy reloads it after every update.
    op.alter_column("products", "search_vector", server_default=None)
