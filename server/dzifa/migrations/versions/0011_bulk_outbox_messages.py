"""Bulk outbox messages"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column(
        "outbox_messages",
        sa.Column("is_bulk", sa.Boolean(), server_default="false", nullable=False),
    )
    op.drop_index(op.f("ix_outbox_messages_channel_next_attempt_at"), "outbox_messages")
    op.create_index(
        op.f("ix_outbox_messages_channel_is_bulk_next_attempt_at"),
        "outbox_messages",
        ["channel", "is_bulk", "next_attempt_at"],
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
