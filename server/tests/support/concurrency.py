import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout_seconds} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def run_concurrently(functions):
    """Start the functions at the same moment, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def is_statement_running(engine, pattern):
    """Return whether another connection to this database is executing SQL that matches the LIKE pattern."""
    statement = text(
        "SELECT COUNT(*) FROM information_schema.processlist"
        " WHERE db = DATABASE() AND id != CONNECTION_ID() AND info LIKE :pattern"
    )
    with engine.connect() as connection:
        return connection.scalar(statement, {"pattern": pattern}) > 0
