import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url

from stand_in_server.database import drop_database, prepare_database

DEFAULT_SERVER_URL = "mysql+pymysql://root@127.0.0.1:3306/"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, migrated database on the server of `DATABASE_URL`."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    url = server_url.set(database=f"handseal_test_{uuid4().hex}").render_as_string(hide_password=False)
    prepare_database(url)
    try:
        yield url
    finally:
        drop_database(url)
