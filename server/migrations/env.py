"""Migrates the database at DATABASE_URL, or at the `database_url` attribute that a calling program sets."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlmodel import AutoString

from handseal.database import JsonDocument, UtcTime, create_database_engine
from handseal.metadata import metadata

# Generated migrations name the storage types, so that they do not depend on the application's code.
RENDERED_TYPES: dict[type, str] = {
    AutoString: "sa.String(length=255)",
    JsonDocument: "mysql.MEDIUMTEXT()",
    UtcTime: "mysql.DATETIME(fsp=6)",
}


def render_item(item_kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    if type(item) not in RENDERED_TYPES:
        return False
    autogen_context.imports.add("from sqlalchemy.dialects import mysql")
    return RENDERED_TYPES[type(item)]


engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
