import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from stand_in_server.app import create_stand_in_app, create_stand_in_settings
from stand_in_server.database import drop_database, prepare_database
from stand_in_server.faults import Faults
from stand_in_server.stand_ins import StandIns
from tests.support.api import sign_in

DEFAULT_SERVER_URL = "mysql+pymysql://root@127.0.0.1:3306/"
PUBLIC_URL = "https://handseal.example.com"


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this process's own. Tests share it, and each signs in with a new account."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    url = server_url.set(database=f"handseal_test_{uuid4().hex}").render_as_string(hide_password=False)
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="session")
def shared_client(database_url, data_directory):
    settings = create_stand_in_settings(database_url, PUBLIC_URL, data_directory)
    with TestClient(create_stand_in_app(settings, StandIns(data_directory)), raise_server_exceptions=False) as client:
        yield client


@pytest.fixture
def client(shared_client):
    """A client of the stand-in server, whose jobs run only when a test calls `run_jobs` or `run_maintenance`."""
    yield shared_client
    shared_client.app.state.faults = Faults()


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def stand_ins(client):
    return client.app.state.stand_ins


@pytest.fixture
def account(client):
    return sign_in(client)


@pytest.fixture
def other_account(client):
    return sign_in(client)


@pytest.fixture
def draft_file(account):
    return account.create_file()


@pytest.fixture
def ready_file(account):
    return account.create_ready_file()


@pytest.fixture
def sealed_file(account):
    return account.create_sealed_file()
