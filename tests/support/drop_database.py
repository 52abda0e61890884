"""Drop the database that DATABASE_URL names, if it exists."""

import os

from sqlalchemy import create_engine, make_url, text

database_url = make_url(os.environ["DATABASE_URL"])
with create_engine(database_url.set(database="")).connect() as connection:
    connection.execute(text(f"DROP DATABASE IF EXISTS `{database_url.database}`"))
