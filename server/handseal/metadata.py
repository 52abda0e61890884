"""The metadata of all tables. Importing a `models` module registers its tables."""

from importlib import import_module

from sqlmodel import SQLModel

for package_name in ("accounts", "auth", "files", "passkeys", "photos", "purchases", "reports", "seals", "storage"):
    import_module(f"handseal.{package_name}.models")

metadata = SQLModel.metadata
