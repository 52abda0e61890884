"""The external services that `create_app` is handed.

Methods block, and are called off the event loop. Each raises `ServiceUnavailableError` when its service fails.
"""

from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import IO, Protocol

from handseal.events.schemas import Event
from handseal.jobs.schemas import Job
from handseal.purchases.schemas import GooglePlayNotification, StoreTransaction


class ObjectNotFoundError(Exception):
    pass


class ObjectStore(Protocol):
    def check_access(self) -> None:
        """Return only if the store is reachable and accepts the credentials."""

    def put_object(self, storage_key: str, content: IO[bytes]) -> None:
        """Store `content` under a key that is never used twice, and return only once it is durable."""

    def open_object(self, storage_key: str) -> IO[bytes]:
        """Return a stream whose `read(size)` is short only at the end, or raise `ObjectNotFoundError`."""

    def delete_objects(self, storage_keys: Sequence[str]) -> None:
        """Delete up to 1,000 objects. A missing object counts as deleted."""


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class JobQueue(Protocol):
    def enqueue_job(self, job: Job) -> None:
        """Have a worker call `run_job`. A job may be lost or delivered twice."""


class EventBus(Protocol):
    def publish_event(self, user_id: str, event: Event) -> None: ...

    def subscribe_to_events(self, user_id: str) -> AbstractAsyncContextManager[AsyncIterator[Event]]:
        """Yield the account's events from every process, starting when the context is entered."""


class StoreVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> StoreTransaction | None:
        """Return None unless the store issued `receipt` for one of this app's products and it names an account."""


class AppStore(StoreVerifier, Protocol):
    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Return None if the notification changes no purchase. Raises a 401 `ApiError` if it is not authentic."""


class GooglePlay(StoreVerifier, Protocol):
    def verify_notification(self, push_token: str, data: bytes) -> GooglePlayNotification | None:
        """Return None if the notification concerns no purchase. Raises a 401 `ApiError` if it is not authentic."""

    def consume_purchase(self, purchase_token: str) -> None:
        """A purchase that is already consumed or no longer paid counts as consumed."""


@dataclass(frozen=True)
class Services:
    object_store: ObjectStore
    mail_sender: MailSender
    job_queue: JobQueue
    event_bus: EventBus
    app_store: AppStore
    google_play: GooglePlay
