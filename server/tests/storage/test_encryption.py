import base64
import os
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import SecretStr

from handseal.storage.encryption import (
    ENCRYPTED_SEGMENT_BYTES,
    SEGMENT_BYTES,
    DecryptionError,
    MasterKeyring,
    ObjectCipher,
)
from handseal.storage.objects import spool_object
from tests.support.api import get_refusal

DATA_KEY = os.urandom(32)
PLAINTEXT = os.urandom(3 * SEGMENT_BYTES + 100)
offsets = st.builds(lambda index, delta: max(0, index * SEGMENT_BYTES + delta), st.integers(0, 3), st.integers(-2, 2))


def encrypt_chunks(chunks):
    with spool_object(DATA_KEY, "key", chunks) as spool:
        return spool.get_ciphertext().read()


def decrypt_object(ciphertext, storage_key="key"):
    return b"".join(ObjectCipher(DATA_KEY, storage_key).decrypt_stream(BytesIO(ciphertext)))


def generate_master_key():
    return SecretStr(base64.b64encode(os.urandom(32)).decode())


@given(size=offsets, split_offset=offsets)
def test_object_round_trips_at_any_size_and_chunking(size, split_offset):
    plaintext = PLAINTEXT[:size]

    assert decrypt_object(encrypt_chunks([plaintext[:split_offset], plaintext[split_offset:]])) == plaintext


@given(start=offsets, size=offsets)
def test_spool_reads_any_range(start, size):
    with spool_object(DATA_KEY, "key", [PLAINTEXT]) as spool:
        assert spool.read_range(start, size) == PLAINTEXT[start : start + size]


ALTERATIONS = {
    "flipped bit": lambda data: data[:100] + bytes([data[100] ^ 1]) + data[101:],
    "cut at a segment": lambda data: data[:ENCRYPTED_SEGMENT_BYTES],
    "cut in a segment": lambda data: data[:-1],
    "dropped segment": lambda data: data[ENCRYPTED_SEGMENT_BYTES:],
    "appended byte": lambda data: data + b"\x00",
    "emptied": lambda data: b"",
}


@pytest.mark.parametrize("name", ALTERATIONS)
def test_altered_object_is_detected(name):
    with pytest.raises(DecryptionError):
        decrypt_object(ALTERATIONS[name](encrypt_chunks([PLAINTEXT])))


def test_data_key_is_readable_after_a_master_key_is_added():
    master_keys = {1: generate_master_key()}
    wrapped_key = MasterKeyring(master_keys).wrap_key("file", DATA_KEY)

    assert MasterKeyring(master_keys | {2: generate_master_key()}).unwrap_key("file", wrapped_key, 1) == DATA_KEY


def test_wrapped_key_is_bound_to_its_file():
    keyring = MasterKeyring({1: generate_master_key()})

    with pytest.raises(DecryptionError):
        keyring.unwrap_key("other file", keyring.wrap_key("file", DATA_KEY), 1)


def test_no_stored_object_holds_plaintext(account, sealed_file, stand_ins, fake_renderer, run_jobs):
    run_jobs()

    store = stand_ins.object_store
    contents = [store.get_path(key).read_bytes() for key in store.list_keys(f"users/{account.id}/")]
    assert len(contents) == 4
    assert not any(b"JFIF" in content or b"%PDF" in content for content in contents)


def test_swapped_object_is_never_served(account, draft_file, stand_ins):
    first_photo, second_photo = draft_file.add_photo(), draft_file.add_photo()
    store = stand_ins.object_store
    first_path, second_path = (
        store.get_path(store.list_keys(f"users/{account.id}/files/{draft_file.id}/photos/{photo.id}/")[0])
        for photo in (first_photo, second_photo)
    )

    first_path.write_bytes(second_path.read_bytes())

    assert get_refusal(first_photo.send("GET")) == (500, "internal_error")
