from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

import handseal

ALEMBIC_CONFIG_PATH = Path(handseal.__file__).parent.parent / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def execute_on_server(database_url: str, statement_prefix: str) -> None:
    """Execute `statement_prefix` followed by the database's name, without selecting that database."""
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    with engine.begin() as connection:
        database_name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
        connection.exec_driver_sql(f"{statement_prefix} {database_name}")


def prepare_database(database_url: str) -> None:
    execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS")
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, "DROP DATABASE IF EXISTS")
