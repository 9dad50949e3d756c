"""Design requests"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "design_requests",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("profile_id", sa.Text(), nullable=False),
        sa.Column("room_type", sa.Text(), nullable=False),
        sa.Column("room_size", sa.Text(), nullable=False),
        sa.Column(
            "style",
            sa.Enum(
                "modern",
                "minimalist",
                "African contemporary",
                "boho",
                "classic",
                "Scandinavian",
                "other",
                name="designstyle",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("budget_pesewas", sa.BigInteger(), nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("contact_time", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "in_review",
                "answered",
                "closed",
                name="designrequeststatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="sent",
            nullable=False,
        ),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("clock_timestamp()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "budget_pesewas BETWEEN 10000 AND 100000000",
            name=op.f("ck_design_requests_budget_range"),
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_design_requests_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_design_requests")),
        sa.UniqueConstraint(
            "profile_id",
            "idempotency_key",
            name=op.f("uq_design_requests_profile_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_design_requests_created_at_id"), "design_requests", ["created_at", "id"]
    )
    op.create_index(
        op.f("ix_design_requests_status_created_at_id"),
        "design_requests",
        ["status", "created_at", "id"],
    )
    op.create_table(
        "design_request_items",
        sa.Column("design_request_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Integer(), server_default="1", nullable=False),
        sa.Column("position", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_design_request_items_qty_positive")),
        sa.ForeignKeyConstraint(
            ["design_request_id"],
            ["design_requests.id"],
            name=op.f("fk_design_request_items_design_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_design_request_items_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "design_request_id", "product_id", name=op.f("pk_design_request_items")
        ),
    )
    op.create_index(
        op.f("ix_design_request_items_product_id"), "design_request_items", ["product_id"]
    )
