"""Protect sealed files with triggers.

Cascades fire no triggers, so deleting a whole file or account stays possible.
"""

from alembic import op

revision = "0002"
down_revision = "0001"

CONTENT_TABLES = ["checklist_item", "photo", "acknowledgement", "baseline", "seal"]


def format_is_sealed(file_id: str) -> str:
    # The shared lock waits for a seal that is in progress, and reads its outcome at any isolation level.
    return f"(SELECT status FROM inspection_file WHERE id = {file_id} LOCK IN SHARE MODE) = 'sealed'"


def create_trigger(table: str, operation: str, rejection_condition: str) -> None:
    op.execute(
        f"""
        CREATE TRIGGER {table}_before_{operation.lower()} BEFORE {operation} ON {table} FOR EACH ROW
        BEGIN
            IF {rejection_condition} THEN
                SIGNAL SQLSTATE '45000' SET MESSAGE_TEXT = '{operation} on {table} rejected: the file is sealed';
            END IF;
        END
        """
    )


def upgrade() -> None:
    create_trigger("inspection_file", "UPDATE", "OLD.status = 'sealed'")
    # Without this, REPLACE would rewrite a sealed row as a deletion and an insertion.
    create_trigger("inspection_file", "INSERT", f"NEW.status = 'sealed' OR {format_is_sealed('NEW.id')}")

    was_sealed, is_sealed = format_is_sealed("OLD.file_id"), format_is_sealed("NEW.file_id")
    for table in CONTENT_TABLES:
        create_trigger(table, "INSERT", is_sealed)
        create_trigger(table, "UPDATE", f"{was_sealed} OR {is_sealed}")
        create_trigger(table, "DELETE", was_sealed)

    # A data key may be wrapped anew, but deleting it would destroy the photos.
    create_trigger("data_key", "DELETE", was_sealed)
