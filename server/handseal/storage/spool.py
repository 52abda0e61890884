from collections.abc import Iterator
from tempfile import TemporaryFile
from typing import IO

from handseal.storage.encryption import ENCRYPTED_SEGMENT_BYTES, SEGMENT_BYTES, ObjectCipher


class EncryptedSpool:
    """An object being written. Its unfinished last segment is in memory, the rest encrypted in a temporary file."""

    def __init__(self, data_key: bytes, storage_key: str) -> None:
        self.storage_key = storage_key
        self._cipher = ObjectCipher(data_key, storage_key)
        self._file = TemporaryFile()  # noqa: SIM115 (closed by `close`)
        self._segment_count = 0
        self._tail = bytearray()
        self._last_read_index: int | None = None
        self._last_read_segment = b""

    @property
    def size_bytes(self) -> int:
        return self._segment_count * SEGMENT_BYTES + len(self._tail)

    def write(self, data: bytes) -> None:
        remaining_data = memoryview(data)
        while remaining_data:
            free_bytes = SEGMENT_BYTES - len(self._tail)
            self._tail += remaining_data[:free_bytes]
            remaining_data = remaining_data[free_bytes:]
            if len(self._tail) == SEGMENT_BYTES:
                self._write_tail()
                self._segment_count += 1
                self._tail = bytearray()

    def read_range(self, start: int, size_bytes: int) -> bytes:
        """Return the plaintext from `start`; it is shorter than `size_bytes` only at the end."""
        first_index, offset = divmod(start, SEGMENT_BYTES)
        last_index = min((start + size_bytes - 1) // SEGMENT_BYTES, self._segment_count)
        plaintext = b"".join(self._read_segment(index) for index in range(first_index, last_index + 1))
        return plaintext[offset : offset + size_bytes]

    def read_segments(self) -> Iterator[bytes]:
        return (self._read_segment(index) for index in range(self._segment_count + 1))

    def get_ciphertext(self) -> IO[bytes]:
        """Return the complete encrypted object, positioned at its start."""
        self._write_tail()
        self._file.seek(0)
        return self._file

    def close(self) -> None:
        self._file.close()

    def _write_tail(self) -> None:
        self._file.seek(self._segment_count * ENCRYPTED_SEGMENT_BYTES)
        self._file.write(self._cipher.encrypt_segment(self._segment_count, self._tail))

    def _read_segment(self, index: int) -> bytes:
        if index == self._segment_count:
            return bytes(self._tail)
        if index != self._last_read_index:
            self._file.seek(index * ENCRYPTED_SEGMENT_BYTES)
            self._last_read_segment = self._cipher.decrypt_segment(index, self._file.read(ENCRYPTED_SEGMENT_BYTES))
            self._last_read_index = index
        return self._last_read_segment
