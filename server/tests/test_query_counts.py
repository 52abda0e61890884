import pytest
from sqlalchemy import event

from tests.support.api import build_item

OPERATIONS = {
    "list": lambda file: file.account.send("GET", "/files"),
    "detail": lambda file: file.send("GET"),
    "upload": lambda file: file.build_photo().upload(),
    "create": lambda file: file.account.create_file(items=[build_item() for _ in file.item_ids]).send("GET"),
    "edit": lambda file: file.update(items=[{"id": item_id, "note": "Scuff"} for item_id in file.item_ids]),
    "seal": lambda file: file.seal(),
    "delete file": lambda file: file.send("DELETE"),
    "delete account": lambda file: file.account.send("DELETE", "/account"),
}


def create_files(account, size):
    """Create `size` files, and return the last, which has `size` items and photos."""
    for _ in range(size - 1):
        account.create_file()
    file = account.create_file(items=[build_item(order=index) for index in range(size)])
    for index in range(size):
        file.add_photo(item_index=index)
    account.buy_product("home")
    return file


def count_queries(engine, operation, file):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        operation(file).raise_for_status()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("name", OPERATIONS)
def test_query_count_does_not_grow_with_files_items_or_photos(context, account, other_account, name):
    small_file, large_file = create_files(account, 1), create_files(other_account, 6)

    query_counts = [count_queries(context.engine, OPERATIONS[name], file) for file in (small_file, large_file)]

    assert query_counts[0] == query_counts[1]
