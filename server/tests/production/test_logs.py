import json
import subprocess
import sys
from textwrap import dedent

from tests.support.servers import SERVER_DIRECTORY

PRIVATE_TEXT = "tenant@example.com"
PRELUDE = f"""
import logging, pymysql, sqlalchemy, structlog
from handseal.production.logs import configure_logging
configure_logging()
private_text = {PRIVATE_TEXT!r}
"""


def capture_log(script):
    """Logging is configured for a whole process, so the script runs in its own."""
    command = [sys.executable, "-c", PRELUDE + dedent(script)]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, capture_output=True, text=True, check=True).stdout


def test_database_error_is_logged_with_its_code_and_without_its_values():
    log = capture_log("""
        try:
            cause = pymysql.IntegrityError(1062, f"Duplicate entry {private_text}")
            raise sqlalchemy.exc.IntegrityError("INSERT", [private_text], cause) from cause
        except Exception:
            structlog.get_logger("handseal").exception("job_failed")
    """)

    assert PRIVATE_TEXT not in log
    assert [(entry["type"], entry.get("code")) for entry in json.loads(log)["exceptions"]] == [
        ("sqlalchemy.exc.IntegrityError", None),
        ("pymysql.err.IntegrityError", 1062),
    ]


def test_library_record_is_logged_without_its_arguments_or_exception_message():
    log = capture_log("""
        logging.getLogger("uvicorn.error").error("Failed for %s", private_text, exc_info=KeyError(private_text))
    """)

    assert PRIVATE_TEXT not in log
    assert json.loads(log)["event"] == "Failed for %s"
