"""Track the time of a purchase's last refund or reversal, and its consumption at Google Play."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("purchase", sa.Column("refund_changed_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column("purchase", sa.Column("is_consumption_pending", sa.Boolean(), nullable=False))
    op.create_index("ix_purchase_is_consumption_pending", "purchase", ["is_consumption_pending"])
