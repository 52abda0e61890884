"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Every table inherits this. The default collations would equate "exämple.com" with "example.com".
    op.execute("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_bin")

    op.create_table(
        "object_deletion",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("storage_key", sa.String(length=255), nullable=False),
        sa.Column("reserved_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_object_deletion_storage_key"), "object_deletion", ["storage_key"], unique=False)
    op.create_table(
        "rate_limit",
        sa.Column("subject_hash", sa.String(length=64), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash"),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sa.String(length=320), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_table(
        "signing_key",
        sa.Column("key_id", sa.String(length=32), nullable=False),
        sa.Column("public_key_pem", sa.String(length=255), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("key_id"),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("email", sa.String(length=320), nullable=False),
        sa.Column("location_default", sa.Enum("ask", "on", "off", name="locationdefault"), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "deleted_file",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_table(
        "inspection_file",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("type", sa.Enum("home", "vehicle", name="filetype"), nullable=False),
        sa.Column("context", sa.Enum("move_in", "move_out", "pick_up", "return", name="filecontext"), nullable=False),
        sa.Column("title", sa.String(length=255), nullable=False),
        sa.Column("note", sa.String(length=255), nullable=True),
        sa.Column("asset_description", sa.String(length=255), nullable=True),
        sa.Column("parties", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("language", sa.Enum("en", "fr", "de", name="language"), nullable=False),
        sa.Column("location_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.String(length=29), nullable=False),
        sa.Column("created_at_utc", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sealed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "uploading", "ready", "sealing", "sealed", "failed", name="filestatus"),
            nullable=False,
        ),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("photo_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_inspection_file_user_id_created_at_utc", "inspection_file", ["user_id", "created_at_utc"], unique=False
    )
    op.create_table(
        "purchase",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("store", sa.Enum("app_store", "google_play", name="store"), nullable=False),
        sa.Column("transaction_id", sa.String(length=700), nullable=False),
        sa.Column("product", sa.Enum("home", "vehicle", "pack3", name="product"), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("status", sa.Enum("pending", "paid", "failed", "refunded", name="purchasestatus"), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store", "transaction_id", name="uq_purchase_store_transaction_id"),
    )
    op.create_index(op.f("ix_purchase_user_id"), "purchase", ["user_id"], unique=False)
    op.create_table(
        "acknowledgement",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column(
            "role",
            sa.Enum("tenant", "landlord", "agent", "renter", "lender", "witness", name="partyrole"),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum("agrees", "agrees_with_remarks", "declines_to_sign", "absent", name="acknowledgementoutcome"),
            nullable=False,
        ),
        sa.Column("remarks", sa.Text(), nullable=True),
        sa.Column("signature_svg_path", sa.Text(), nullable=True),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("recorded_at", sa.String(length=29), nullable=False),
        sa.Column("content_hash", sa.String(length=64), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id", "id"),
    )
    op.create_table(
        "baseline",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("content", mysql.MEDIUMTEXT(), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id"),
    )
    op.create_table(
        "checklist_item",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("zone", sa.String(length=255), nullable=False),
        sa.Column("label", sa.String(length=255), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("is_extra", sa.Boolean(), nullable=False),
        sa.Column("skip_reason", sa.Text(), nullable=True),
        sa.Column("template_key", sa.String(length=255), nullable=True),
        sa.Column("condition", sa.Enum("good", "worn", "damaged", name="condition"), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("reading", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("baseline_item_id", sa.String(length=36), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id", "id"),
    )
    op.create_table(
        "credit",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("purchase_id", sa.String(length=36), nullable=False),
        sa.Column("kind", sa.Enum("home", "vehicle", name="filetype"), nullable=True),
        sa.Column("source", sa.Enum("single", "pack3", name="creditsource"), nullable=False),
        sa.Column("state", sa.Enum("available", "consumed", "refunded", name="creditstate"), nullable=False),
        sa.Column("consumed_by_file_id", sa.String(length=36), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["consumed_by_file_id"], ["inspection_file.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["purchase_id"], ["purchase.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("consumed_by_file_id"),
    )
    op.create_index(op.f("ix_credit_purchase_id"), "credit", ["purchase_id"], unique=False)
    op.create_index(op.f("ix_credit_user_id"), "credit", ["user_id"], unique=False)
    op.create_table(
        "data_key",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("master_key_version", sa.Integer(), nullable=False),
        sa.Column("wrapped_key", sa.VARBINARY(length=60), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id"),
    )
    op.create_table(
        "deleted_entry",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id", "id"),
    )
    op.create_table(
        "partial_upload",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("photo_id", sa.String(length=36), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(length=255), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id", "photo_id"),
    )
    op.create_index(op.f("ix_partial_upload_expires_at"), "partial_upload", ["expires_at"], unique=False)
    op.create_table(
        "pending_report",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("deferred_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id"),
    )
    op.create_table(
        "report",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(length=255), nullable=False),
        sa.Column("statement", sa.LargeBinary(), nullable=False),
        sa.Column("signature", sa.VARBINARY(length=72), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id"),
    )
    op.create_index(op.f("ix_report_sha256"), "report", ["sha256"], unique=False)
    op.create_table(
        "seal",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=14), nullable=False),
        sa.Column("manifest", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("manifest_hash", sa.String(length=64), nullable=False),
        sa.Column("statement", sa.LargeBinary(), nullable=False),
        sa.Column("signature", sa.VARBINARY(length=72), nullable=False),
        sa.Column("key_id", sa.String(length=32), nullable=False),
        sa.Column("server_timestamp", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["inspection_file.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["key_id"],
            ["signing_key.key_id"],
        ),
        sa.PrimaryKeyConstraint("file_id"),
        sa.UniqueConstraint("id"),
    )
    op.create_index(op.f("ix_seal_key_id"), "seal", ["key_id"], unique=False)
    op.create_table(
        "photo",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("item_id", sa.String(length=36), nullable=False),
        sa.Column("sha256", sa.String(length=64), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("captured_at", sa.String(length=29), nullable=False),
        sa.Column("location", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("server_received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("storage_key", sa.String(length=255), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id", "item_id"], ["checklist_item.file_id", "checklist_item.id"], ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("file_id", "id"),
    )
    op.create_index("ix_photo_file_id_item_id", "photo", ["file_id", "item_id"], unique=False)
    op.create_table(
        "photo_rendition",
        sa.Column("file_id", sa.String(length=36), nullable=False),
        sa.Column("photo_id", sa.String(length=36), nullable=False),
        sa.Column("pending_since", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("preview_key", sa.String(length=255), nullable=True),
        sa.Column("thumbnail_key", sa.String(length=255), nullable=True),
        sa.ForeignKeyConstraint(["file_id", "photo_id"], ["photo.file_id", "photo.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("file_id", "photo_id"),
    )
    op.create_index(op.f("ix_photo_rendition_pending_since"), "photo_rendition", ["pending_since"], unique=False)
