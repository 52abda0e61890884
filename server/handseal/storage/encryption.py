"""AES-256-GCM for stored objects and for the data keys that encrypt them.

An object is a sequence of segments, each `nonce || ciphertext || tag`. A segment's associated data is the storage
key and its index, and only the last segment is short (possibly empty). So a reader authenticates one segment at a
time, and detects an object that was altered, reordered, cut or stored under another key.
"""

import base64
import itertools
import os
from collections.abc import Iterator, Mapping
from typing import IO

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import SecretStr

KEY_BYTES = 32
NONCE_BYTES = 12
TAG_BYTES = 16
SEGMENT_BYTES = 256 * 1024
ENCRYPTED_SEGMENT_BYTES = NONCE_BYTES + SEGMENT_BYTES + TAG_BYTES


class DecryptionError(Exception):
    pass


def encrypt_message(cipher: AESGCM, plaintext: bytes | bytearray, associated_data: str) -> bytes:
    nonce = os.urandom(NONCE_BYTES)
    return nonce + cipher.encrypt(nonce, plaintext, associated_data.encode())


def decrypt_message(cipher: AESGCM, message: bytes, associated_data: str) -> bytes:
    if len(message) < NONCE_BYTES + TAG_BYTES:
        raise DecryptionError(f"Ciphertext of {associated_data} is truncated")
    try:
        return cipher.decrypt(message[:NONCE_BYTES], message[NONCE_BYTES:], associated_data.encode())
    except InvalidTag as error:
        raise DecryptionError(f"Ciphertext of {associated_data} failed authentication") from error


class ObjectCipher:
    def __init__(self, data_key: bytes, storage_key: str) -> None:
        self._cipher = AESGCM(data_key)
        self._storage_key = storage_key

    def encrypt_segment(self, index: int, plaintext: bytes | bytearray) -> bytes:
        return encrypt_message(self._cipher, plaintext, f"{self._storage_key}#{index}")

    def decrypt_segment(self, index: int, segment: bytes) -> bytes:
        return decrypt_message(self._cipher, segment, f"{self._storage_key}#{index}")

    def decrypt_stream(self, stream: IO[bytes]) -> Iterator[bytes]:
        for index in itertools.count():
            plaintext = self.decrypt_segment(index, stream.read(ENCRYPTED_SEGMENT_BYTES))
            yield plaintext
            if len(plaintext) < SEGMENT_BYTES:
                return


class MasterKeyring:
    """Wraps each file's data key, with the file id as associated data."""

    def __init__(self, master_keys: Mapping[int, SecretStr]) -> None:
        self._ciphers: dict[int, AESGCM] = {}
        for version, encoded_key in master_keys.items():
            key = base64.b64decode(encoded_key.get_secret_value(), validate=True)
            if len(key) != KEY_BYTES:
                raise ValueError(f"MASTER_KEYS[{version}] has {len(key)} bytes, expected {KEY_BYTES}")
            self._ciphers[version] = AESGCM(key)
        self.current_version = max(self._ciphers)

    def wrap_key(self, file_id: str, data_key: bytes) -> bytes:
        return encrypt_message(self._ciphers[self.current_version], data_key, file_id)

    def unwrap_key(self, file_id: str, wrapped_key: bytes, version: int) -> bytes:
        return decrypt_message(self._ciphers[version], wrapped_key, file_id)
