from datetime import UTC, datetime


def get_utc_now() -> datetime:
    """Return the current time truncated to milliseconds, the precision of the API and the manifest."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def format_server_time(time: datetime) -> str:
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
