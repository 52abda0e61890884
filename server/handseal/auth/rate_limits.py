from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, update

from handseal.auth.models import RateLimitRow
from handseal.clock import get_utc_now
from handseal.errors import ErrorReason, RateLimitError

WINDOW_DURATION = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(client_host: str) -> str:
    """Return what a client is counted under: an IPv6 subscriber controls a whole /64."""
    try:
        address = ip_address(client_host)
    except ValueError:
        return client_host
    if not isinstance(address, IPv6Address):
        return str(address)
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


def count_request(session: Session, subject_hash: str, max_count: int, reason: ErrorReason) -> None:
    now = get_utc_now()
    # The upsert locks the row whether or not it existed, which serializes concurrent requests.
    session.exec(
        insert(RateLimitRow)
        .values(subject_hash=subject_hash, request_count=0, window_ends_at=now)
        .on_duplicate_key_update(subject_hash=subject_hash)
    )
    rate_limit = session.get_one(RateLimitRow, subject_hash)
    if rate_limit.window_ends_at <= now:
        rate_limit.request_count = 0
        rate_limit.window_ends_at = now + WINDOW_DURATION
    if rate_limit.request_count >= max_count:
        raise RateLimitError(reason, f"The limit is {max_count} requests an hour", rate_limit.window_ends_at)
    rate_limit.request_count += 1


def uncount_request(session: Session, subject_hash: str) -> None:
    session.exec(
        update(RateLimitRow)
        .where(col(RateLimitRow.subject_hash) == subject_hash)
        .values(request_count=col(RateLimitRow.request_count) - 1)
    )
