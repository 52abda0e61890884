import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

TRIGGER_REJECTION_CODE = 1644
CONTENT_TABLES = ["checklist_item", "photo", "acknowledgement", "baseline", "seal"]
UPDATES = [
    "UPDATE inspection_file SET title = 'Forged' WHERE id = :sealed_id",
    "UPDATE inspection_file SET status = 'ready' WHERE id = :sealed_id",
    "UPDATE checklist_item SET note = 'Forged' WHERE file_id = :sealed_id",
    "UPDATE photo SET sha256 = REPEAT('0', 64) WHERE file_id = :sealed_id",
    "UPDATE acknowledgement SET outcome = 'absent' WHERE file_id = :sealed_id",
    "UPDATE baseline SET content = '{}' WHERE file_id = :sealed_id",
    "UPDATE seal SET server_timestamp = '2000-01-01' WHERE file_id = :sealed_id",
    "UPDATE acknowledgement SET file_id = :draft_id WHERE file_id = :sealed_id",
    "UPDATE acknowledgement SET file_id = :sealed_id WHERE file_id = :draft_id",
]


@pytest.fixture
def file_ids(account, sealed_file):
    """A sealed file and a draft, each with a row in every content table that it can have."""
    files = [account.create_ready_file(baselineFileId=sealed_file.id) for _ in range(2)]
    for file in files:
        file.save_acknowledgement()
    account.buy_product("home")
    files[0].seal(expectedRevision=files[0].get_detail()["revision"]).raise_for_status()
    return {"sealed_id": files[0].id, "draft_id": files[1].id}


@pytest.fixture
def execute_sql(context, file_ids):
    """Run the statements in one transaction, and return the last one's row count."""

    def execute_sql(*statements):
        with context.engine.begin() as connection:
            connection.execute(text("DROP TEMPORARY TABLE IF EXISTS copied_row"))
            return [connection.execute(text(statement), file_ids).rowcount for statement in statements][-1]

    return execute_sql


def get_error_code(execute_sql, *statements):
    with pytest.raises(OperationalError) as error:
        execute_sql(*statements)
    return error.value.orig.args[0]


def format_row_copy(table):
    key_column = "id" if table == "inspection_file" else "file_id"
    return f"CREATE TEMPORARY TABLE copied_row SELECT * FROM {table} WHERE {key_column} = :sealed_id"


@pytest.mark.parametrize("statement", UPDATES)
def test_sql_cannot_update_a_sealed_file(execute_sql, statement):
    assert get_error_code(execute_sql, statement) == TRIGGER_REJECTION_CODE


@pytest.mark.parametrize("table", ["checklist_item", "photo", "acknowledgement"])
def test_sql_cannot_insert_into_a_sealed_file(execute_sql, table):
    statements = [
        format_row_copy(table),
        "UPDATE copied_row SET id = UUID()",
        f"INSERT INTO {table} SELECT * FROM copied_row",
    ]

    assert get_error_code(execute_sql, *statements) == TRIGGER_REJECTION_CODE


@pytest.mark.parametrize("table", [*CONTENT_TABLES, "data_key"])
def test_sql_cannot_replace_a_row_of_a_sealed_file(execute_sql, table):
    statements = [format_row_copy(table), f"REPLACE INTO {table} SELECT * FROM copied_row"]

    assert get_error_code(execute_sql, *statements) == TRIGGER_REJECTION_CODE


def test_sql_cannot_replace_a_sealed_file_with_a_draft(execute_sql):
    statements = [
        format_row_copy("inspection_file"),
        "UPDATE copied_row SET status = 'draft'",
        "REPLACE INTO inspection_file SELECT * FROM copied_row",
    ]

    assert get_error_code(execute_sql, *statements) == TRIGGER_REJECTION_CODE


@pytest.mark.parametrize("table", [*CONTENT_TABLES, "data_key"])
def test_sql_cannot_partly_delete_a_sealed_file(execute_sql, table):
    assert get_error_code(execute_sql, f"DELETE FROM {table} WHERE file_id = :sealed_id") == TRIGGER_REJECTION_CODE


def test_sql_can_delete_a_whole_sealed_file(execute_sql):
    assert execute_sql("DELETE FROM inspection_file WHERE id = :sealed_id") == 1


def test_sql_can_update_a_draft(execute_sql):
    assert execute_sql("UPDATE checklist_item SET note = 'Edited' WHERE file_id = :draft_id") == 1


def test_sql_can_rewrap_the_data_key_of_a_sealed_file(execute_sql):
    assert execute_sql("UPDATE data_key SET master_key_version = 2 WHERE file_id = :sealed_id") == 1


def test_sql_from_a_snapshot_older_than_the_seal_is_rejected(account, context, ready_file):
    account.buy_product("home")

    with context.engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        connection.execute(text("SELECT status FROM inspection_file")).all()
        ready_file.seal().raise_for_status()

        with pytest.raises(OperationalError, match="the file is sealed"):
            connection.execute(text("DELETE FROM photo"))
