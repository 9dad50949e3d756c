"""Collection codes, event authors and order lookup indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# gen_random_uuid() is cryptographically random in its first 32 bits, and random() is not.
COLLECTION_CODE_FUNCTION = """
CREATE FUNCTION generate_collection_code() RETURNS text LANGUAGE sql VOLATILE
RETURN to_char(
    mod(('x' || left(gen_random_uuid()::text, 8))::bit(32)::bigint, 1000000), 'FM000000'
);
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(COLLECTION_CODE_FUNCTION)
    op.add_column("order_events", sa.Column("staff_member_id", sa.Uuid(), nullable=True))
    op.add_column("order_events", sa.Column("is_code_verified", sa.Boolean(), nullable=True))
    op.create_foreign_key(
        op.f("fk_order_events_staff_member_id"),
        "order_events",
        "staff_members",
        ["staff_member_id"],
        ["id"],
    )
    op.add_column(
        "orders",
        sa.Column(
            "collection_code",
            sa.Text(),
            server_default=sa.text("generate_collection_code()"),
            nullable=False,
        ),
    )
    op.add_column("orders", sa.Column("collect_by", sa.Date(), nullable=True))
    op.add_column("orders", sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(op.f("ix_orders_collection_code"), "orders", ["collection_code"])
    op.create_index(
        op.f("ix_orders_collector_name"),
        "orders",
        ["collector_name"],
        postgresql_using="gin",
        postgresql_ops={"collector_name": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(op.f("ix_orders_created_at_id"), "orders", ["created_at", "id"])
    op.create_index("ix_orders_last_digits", "orders", [sa.literal_column('"right"(number, 4)')])
    op.create_index(
        op.f("ix_orders_showroom_id_status_created_at_id"),
        "orders",
        ["showroom_id", "status", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_orders_status_created_at_id"), "orders", ["status", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_profiles_display_name"),
        "profiles",
        ["display_name"],
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops"},
    )
