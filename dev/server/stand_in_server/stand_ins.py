from pathlib import Path

from handseal.services import Services
from stand_in_server.app_store import MemoryAppStore
from stand_in_server.event_bus import MemoryEventBus
from stand_in_server.job_queue import MemoryJobQueue
from stand_in_server.mailbox import MemoryMailbox
from stand_in_server.object_store import DirectoryObjectStore


class StandIns:
    def __init__(self, data_directory: Path) -> None:
        self.object_store = DirectoryObjectStore(data_directory / "objects")
        self.mailbox = MemoryMailbox()
        self.job_queue = MemoryJobQueue()
        self.event_bus = MemoryEventBus()
        self.app_store = MemoryAppStore()

    def to_services(self) -> Services:
        return Services(
            object_store=self.object_store,
            mail_sender=self.mailbox,
            job_queue=self.job_queue,
            event_bus=self.event_bus,
            app_store=self.app_store,
            google_play=self.app_store,
        )
