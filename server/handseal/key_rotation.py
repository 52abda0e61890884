"""Rotates the keys of the environment: `python -m handseal.key_rotation COMMAND`."""

import argparse
import json

from sqlmodel import Session, col, select

from handseal.database import create_database_engine
from handseal.keys import generate_master_key, generate_signing_key
from handseal.metadata import metadata  # noqa: F401 (defines the table that a data key references)
from handseal.settings import Settings
from handseal.storage.encryption import MasterKeyring
from handseal.storage.models import DataKeyRow


def format_variable(name: str, value: object) -> str:
    return f"{name}='{json.dumps(value)}'"


def list_signing_keys(settings: Settings) -> list[str]:
    return [key.get_secret_value() for key in settings.signing_keys]


def add_signing_key(settings: Settings) -> str:
    """Print SIGNING_KEYS with a new last key, which signs nothing yet."""
    return format_variable("SIGNING_KEYS", [*list_signing_keys(settings), generate_signing_key()])


def activate_signing_key(settings: Settings) -> str:
    """Print SIGNING_KEYS with the last key moved first, so that it signs new seals."""
    *older_keys, newest_key = list_signing_keys(settings)
    return format_variable("SIGNING_KEYS", [newest_key, *older_keys])


def add_master_key(settings: Settings) -> str:
    """Print MASTER_KEYS with a new highest version."""
    keys = {version: key.get_secret_value() for version, key in settings.master_keys.items()}
    return format_variable("MASTER_KEYS", keys | {max(keys) + 1: generate_master_key()})


def rewrap_data_keys(settings: Settings) -> str:
    """Wrap every file's data key with the highest version of MASTER_KEYS."""
    keyring = MasterKeyring(settings.master_keys)
    engine = create_database_engine(settings.database_url.get_secret_value())
    is_outdated = col(DataKeyRow.master_key_version) < keyring.current_version
    select_next_row = select(DataKeyRow).where(is_outdated).order_by(DataKeyRow.file_id).limit(1).with_for_update()
    last_file_id, key_count = "", 0
    with Session(engine) as session:
        # A transaction holds one row's lock, so it cannot deadlock with an account's deletion.
        while row := session.exec(select_next_row.where(DataKeyRow.file_id > last_file_id)).first():
            data_key = keyring.unwrap_key(row.file_id, row.wrapped_key, row.master_key_version)
            row.wrapped_key = keyring.wrap_key(row.file_id, data_key)
            row.master_key_version = keyring.current_version
            last_file_id, key_count = row.file_id, key_count + 1
            session.commit()
    engine.dispose()
    return f"Wrapped {key_count} data keys with master key version {keyring.current_version}"


COMMANDS = {
    "add-signing-key": add_signing_key,
    "activate-signing-key": activate_signing_key,
    "add-master-key": add_master_key,
    "rewrap-data-keys": rewrap_data_keys,
}

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description="Rotates the keys of the environment.")
    subparsers = parser.add_subparsers(dest="command", required=True)
    for command_name, command in COMMANDS.items():
        subparsers.add_parser(command_name, help=command.__doc__)
    print(COMMANDS[parser.parse_args().command](Settings()))
