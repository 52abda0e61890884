import shutil
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import IO
from urllib.parse import quote, unquote

from handseal.errors import ServiceUnavailableError
from handseal.services import ObjectNotFoundError


@contextmanager
def translate_os_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise ServiceUnavailableError(f"The object store failed: {error.strerror}") from error


class DirectoryObjectStore:
    """Keeps each object as a file of one flat directory, named by its percent-encoded key."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    def get_path(self, storage_key: str) -> Path:
        return self._directory / quote(storage_key, safe="")

    def list_keys(self, key_prefix: str = "") -> list[str]:
        storage_keys = (unquote(path.name) for path in self._directory.iterdir())
        return sorted(key for key in storage_keys if key.startswith(key_prefix))

    def check_access(self) -> None:
        with translate_os_errors():
            self._directory.stat()

    def put_object(self, storage_key: str, content: IO[bytes]) -> None:
        with translate_os_errors(), self.get_path(storage_key).open("xb") as file:
            shutil.copyfileobj(content, file)

    def open_object(self, storage_key: str) -> IO[bytes]:
        with translate_os_errors():
            try:
                return self.get_path(storage_key).open("rb")
            except FileNotFoundError as error:
                raise ObjectNotFoundError(storage_key) from error

    def delete_objects(self, storage_keys: Sequence[str]) -> None:
        with translate_os_errors():
            for storage_key in storage_keys:
                self.get_path(storage_key).unlink(missing_ok=True)
