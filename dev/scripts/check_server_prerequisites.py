"""Exit with one line that names the server's first missing prerequisite and its fix."""

import contextlib
import importlib
import io
import os
import sys


def check_packages() -> None:
    try:
        # WeasyPrint prints several lines before it raises.
        with contextlib.redirect_stdout(io.StringIO()), contextlib.redirect_stderr(io.StringIO()):
            for module_name in ("fastapi", "pymysql", "sqlmodel", "weasyprint"):
                importlib.import_module(module_name)
    except ImportError as error:
        sys.exit(f"{error.name} is missing. Run: server/.venv/bin/pip install -r server/requirements-dev.txt")
    except OSError:
        sys.exit("Pango is missing. Install it: apt install libpango-1.0-0 libpangoft2-1.0-0, or brew install pango")


def check_database() -> None:
    from sqlalchemy import create_engine, make_url
    from sqlalchemy.exc import ArgumentError, DBAPIError

    try:
        database_url = make_url(os.environ["DATABASE_URL"])
        create_engine(database_url.set(database=""), connect_args={"connect_timeout": 5}).connect().close()
    except (ArgumentError, ImportError):
        sys.exit("DATABASE_URL is invalid. Use the form mysql+pymysql://user:password@host:3306/database")
    except DBAPIError as error:
        sys.exit(f"MySQL is not available at {database_url}: {error.orig}. Start it, or set DATABASE_URL.")


check_packages()
check_database()
