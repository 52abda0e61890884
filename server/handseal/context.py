from contextlib import AbstractContextManager

import structlog
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session

from handseal.database import create_database_engine
from handseal.errors import ServiceUnavailableError
from handseal.events.schemas import Event
from handseal.jobs.schemas import Job
from handseal.seals.signing import Signer
from handseal.services import Services
from handseal.settings import Settings
from handseal.storage.encryption import MasterKeyring

logger = structlog.get_logger()


class Context:
    """What requests and jobs need from their process: settings, database, keys and external services."""

    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_database_engine(settings.database_url.get_secret_value())
        self.signer = Signer(settings.signing_keys)
        self.master_keyring = MasterKeyring(settings.master_keys)
        self._session_factory = sessionmaker(self.engine, class_=Session, expire_on_commit=False)

    def begin_transaction(self) -> AbstractContextManager[Session]:
        """Commit when the block ends, or roll back if it raises."""
        return self._session_factory.begin()

    def enqueue_job(self, job: Job) -> None:
        """Call after the commit. A failure is only logged, because maintenance finds the work in the database."""
        try:
            self.services.job_queue.enqueue_job(job)
        except ServiceUnavailableError:
            logger.warning("job_not_enqueued", job_type=job.type, exc_info=True)

    def publish_event(self, user_id: str, event: Event) -> None:
        """Call after the commit. A failure is only logged, because an event only says what to fetch again."""
        try:
            self.services.event_bus.publish_event(user_id, event)
        except ServiceUnavailableError:
            logger.warning("event_not_published", event_type=event.type, exc_info=True)
