import json
import shlex
import subprocess
import sys
from base64 import b64decode

import pytest

from handseal.base64url import encode_base64url
from handseal.key_rotation import activate_signing_key, add_master_key, add_signing_key, rewrap_data_keys
from handseal.keys import generate_key_variables, generate_master_key
from handseal.seals.keys import register_signing_keys
from handseal.seals.signing import Signer
from handseal.settings import Settings
from handseal.storage.encryption import MasterKeyring
from tests.support.api import compute_sha256, get_json
from tests.support.servers import SERVER_DIRECTORY


def apply_variable(settings, assignment):
    """Return the settings after a shell has evaluated `assignment`."""
    [word] = shlex.split(assignment)
    name, _, value = word.partition("=")
    return Settings(**dict(settings) | {name.lower(): json.loads(value)})


def assert_photo_is_readable(file):
    [photo] = file.get_detail()["photos"]
    assert compute_sha256(file.send("GET", f"/photos/{photo['id']}").content) == photo["sha256"]


@pytest.fixture
def rotate_keys(context, monkeypatch):
    """Run a command that prints a variable, and give the server the keys that a restart with it would load."""

    def rotate_keys(command):
        settings = apply_variable(context.settings, command(context.settings))
        monkeypatch.setattr(context, "settings", settings)
        monkeypatch.setattr(context, "signer", Signer(settings.signing_keys))
        monkeypatch.setattr(context, "master_keyring", MasterKeyring(settings.master_keys))
        register_signing_keys(context)

    return rotate_keys


def test_added_signing_key_signs_nothing_yet(account, sealed_file, rotate_keys):
    rotate_keys(add_signing_key)

    assert account.create_sealed_file().get_detail()["seal"]["keyId"] == sealed_file.get_detail()["seal"]["keyId"]


def test_activated_signing_key_signs_new_seals(account, sealed_file, rotate_keys):
    rotate_keys(add_signing_key)
    rotate_keys(activate_signing_key)

    assert account.create_sealed_file().get_detail()["seal"]["keyId"] != sealed_file.get_detail()["seal"]["keyId"]


def test_old_seal_verifies_after_rotation(client, sealed_file, rotate_keys):
    seal = sealed_file.get_detail()["seal"]
    link_parts = {
        "statement": encode_base64url(seal["statement"].encode()),
        "signature": encode_base64url(b64decode(seal["signature"])),
    }

    rotate_keys(add_signing_key)
    rotate_keys(activate_signing_key)

    assert get_json(client.post("/seals/verify", json=link_parts))["result"] == "valid"


def test_old_photo_decrypts_after_a_master_key_is_added(sealed_file, rotate_keys):
    rotate_keys(add_master_key)

    assert_photo_is_readable(sealed_file)


def test_old_photos_decrypt_without_the_old_master_key_after_rewrapping(context, sealed_file, ready_file, rotate_keys):
    rotate_keys(add_master_key)

    rewrap_data_keys(context.settings)

    context.master_keyring = MasterKeyring({2: context.settings.master_keys[2]})
    assert_photo_is_readable(sealed_file)
    assert_photo_is_readable(ready_file)


def test_command_reads_its_settings_from_the_environment(context, database_url, sealed_file):
    master_keys = {1: context.settings.master_keys[1].get_secret_value(), 2: generate_master_key()}
    environment = generate_key_variables() | {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": context.settings.public_url,
        "MASTER_KEYS": json.dumps(master_keys),
    }
    command = [sys.executable, "-m", "handseal.key_rotation", "rewrap-data-keys"]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True)

    assert result.stdout == "Wrapped 1 data keys with master key version 2\n", result.stderr
