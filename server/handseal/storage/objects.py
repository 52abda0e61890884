"""Reads, writes and deletes encrypted objects, such that a crash at any point leaves no orphan and loses nothing."""

from collections.abc import Callable, Generator, Iterable, Iterator, Sequence
from contextlib import closing, contextmanager
from datetime import datetime, timedelta

import structlog
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, insert, select, update

from handseal.clock import get_utc_now
from handseal.context import Context
from handseal.database import insert_row
from handseal.errors import ApiError, ServiceUnavailableError
from handseal.services import ObjectNotFoundError
from handseal.storage.encryption import ObjectCipher
from handseal.storage.models import ObjectDeletionRow
from handseal.storage.spool import EncryptedSpool

RESERVATION_DURATION = timedelta(hours=1)
DELETION_BATCH_SIZE = 1_000
DELETE_RESERVATIONS = delete(ObjectDeletionRow).where(
    col(ObjectDeletionRow.id).in_(bindparam("ids")), col(ObjectDeletionRow.reserved_until).is_not(None)
)

logger = structlog.get_logger()


def stream_object(context: Context, data_key: bytes, storage_key: str) -> Generator[bytes, None, None]:
    """Yield the plaintext in authenticated segments. Raises `ObjectNotFoundError` or `DecryptionError`."""
    with closing(context.services.object_store.open_object(storage_key)) as stream:
        yield from ObjectCipher(data_key, storage_key).decrypt_stream(stream)


def read_object(context: Context, data_key: bytes, storage_key: str) -> bytes:
    return b"".join(stream_object(context, data_key, storage_key))


@contextmanager
def detect_concurrent_deletion(context: Context, get_owner_row: Callable[[Session], object]) -> Iterator[None]:
    """If an object is missing, let `get_owner_row` raise its 404. If that row still exists, the object was lost."""
    try:
        yield
    except ObjectNotFoundError:
        with context.begin_transaction() as session:
            get_owner_row(session)
        raise


@contextmanager
def spool_object(data_key: bytes, storage_key: str, chunks: Iterable[bytes]) -> Iterator[EncryptedSpool]:
    with closing(EncryptedSpool(data_key, storage_key)) as spool:
        for chunk in chunks:
            spool.write(chunk)
        yield spool


@contextmanager
def write_objects(context: Context, spools: Sequence[EncryptedSpool]) -> Iterator[Session]:
    """Store the objects, then yield the transaction that must reference them or schedule their deletion.

    Each key is reserved before the write, and the reservation is removed by that transaction. After a crash or a
    failure whose outcome is unknown, the reservation expires and maintenance deletes the object.
    """
    storage_keys = [spool.storage_key for spool in spools]
    reservation_ids = reserve_keys(context, storage_keys)
    for spool in spools:
        context.services.object_store.put_object(spool.storage_key, spool.get_ciphertext())

    try:
        with context.begin_transaction() as session:
            # This comes first, so that it does not lengthen the caller's lock on the file.
            if remove_reservations(session, reservation_ids) != len(reservation_ids):
                raise ServiceUnavailableError(f"The reservation of {storage_keys} expired before the commit")
            yield session
    except ApiError:
        # A refusal certainly rolled back, so nothing references the objects.
        with context.begin_transaction() as session:
            remove_reservations(session, reservation_ids)
            schedule_object_deletion(session, storage_keys)
        for storage_key in storage_keys:
            delete_scheduled_objects(context, storage_key)
        raise


def reserve_keys(context: Context, storage_keys: Sequence[str]) -> list[int]:
    reserved_until = get_utc_now() + RESERVATION_DURATION
    reservations = [ObjectDeletionRow(storage_key=key, reserved_until=reserved_until) for key in storage_keys]
    with context.begin_transaction() as session:
        return [insert_row(session, reservation).lastrowid for reservation in reservations]


def remove_reservations(session: Session, reservation_ids: list[int]) -> int:
    """Return how many of them had not expired."""
    return session.connection().execute(DELETE_RESERVATIONS, {"ids": reservation_ids}).rowcount


def schedule_object_deletion(session: Session, storage_keys: Iterable[str | None]) -> None:
    """Call in the transaction that removes the objects' references, and `delete_scheduled_objects` after it."""
    if rows := [{"storage_key": storage_key} for storage_key in storage_keys if storage_key is not None]:
        session.exec(insert(ObjectDeletionRow), params=rows)


def delete_scheduled_objects(context: Context, key_prefix: str = "") -> None:
    """Delete the scheduled objects under `key_prefix`. If the object store fails, maintenance tries again."""
    select_batch = (
        select(ObjectDeletionRow.id, ObjectDeletionRow.storage_key)
        .where(col(ObjectDeletionRow.reserved_until).is_(None))
        .where(col(ObjectDeletionRow.storage_key).startswith(key_prefix))
        .limit(DELETION_BATCH_SIZE)
    )
    while True:
        with context.begin_transaction() as session:
            storage_keys_by_id = dict(session.exec(select_batch).all())
        if not storage_keys_by_id:
            return
        try:
            context.services.object_store.delete_objects(list(storage_keys_by_id.values()))
        except ServiceUnavailableError:
            logger.warning("object_deletion_postponed", object_count=len(storage_keys_by_id), exc_info=True)
            return
        with context.begin_transaction() as session:
            session.exec(delete(ObjectDeletionRow).where(col(ObjectDeletionRow.id).in_(storage_keys_by_id)))


def expire_reservations(context: Context, now: datetime) -> None:
    """This commits before any object is deleted, so that a late writer can no longer reference the object."""
    with context.begin_transaction() as session:
        is_expired = col(ObjectDeletionRow.reserved_until) <= now
        session.exec(update(ObjectDeletionRow).where(is_expired).values(reserved_until=None))
