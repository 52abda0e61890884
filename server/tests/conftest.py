from contextlib import contextmanager
from unittest.mock import Mock, patch

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlmodel import delete

from handseal.accounts.models import UserRow
from handseal.auth.models import RateLimitRow
from handseal.errors import ServiceUnavailableError
from handseal.passkeys.models import PasskeyChallengeRow
from handseal.storage.models import ObjectDeletionRow
from stand_in_server.app import create_stand_in_app, create_stand_in_settings
from stand_in_server.faults import Faults
from stand_in_server.stand_ins import StandIns
from tests.support.api import sign_in
from tests.support.database import create_temporary_database
from tests.support.servers import ServerProcess, serve_in_thread

CONCURRENT_REQUEST_COUNT = 8
PUBLIC_URL = "https://handseal.example.com"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this process's own. Tests share it, and `client` empties it after each."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="session")
def shared_client(database_url, data_directory):
    settings = create_stand_in_settings(database_url, PUBLIC_URL, data_directory)
    with TestClient(create_stand_in_app(settings, StandIns(data_directory)), raise_server_exceptions=False) as client:
        # Connecting is slow enough to keep concurrent requests from overlapping, so the pool is filled first.
        for connection in [client.app.state.context.engine.connect() for _ in range(CONCURRENT_REQUEST_COUNT)]:
            connection.close()
        yield client


@pytest.fixture
def client(shared_client):
    """A client of the stand-in server, whose jobs run only when a test calls `run_jobs` or `run_maintenance`."""
    yield shared_client
    state = shared_client.app.state
    state.faults = Faults()
    with state.context.begin_transaction() as session:
        for table in (UserRow, RateLimitRow, PasskeyChallengeRow, ObjectDeletionRow):
            session.exec(delete(table))
    state.stand_ins.job_queue.run_queued_jobs(state.context)


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def stand_ins(client):
    return client.app.state.stand_ins


@pytest.fixture
def run_jobs(context, stand_ins):
    return lambda: stand_ins.job_queue.run_queued_jobs(context)


@pytest.fixture
def run_maintenance(client):
    """Run maintenance as if every delay had elapsed, and then the jobs that it enqueues."""
    return lambda: client.post("/dev/jobs/maintenance").raise_for_status()


@pytest.fixture
def set_limits(context, monkeypatch):
    def set_limits(**limits):
        for name, value in limits.items():
            monkeypatch.setattr(context.settings.limits, name, value)

    return set_limits


@pytest.fixture
def simulate_outage():
    """Make a method of a service fail for the duration of a `with` block."""

    @contextmanager
    def simulate_outage(service, method_name):
        with patch.object(service, method_name, side_effect=ServiceUnavailableError(f"{method_name} failed")):
            yield

    return simulate_outage


@pytest.fixture
def fake_renderer():
    """Replace the slow PDF renderer with a mock, whose return value becomes the PDF."""
    renderer = Mock(return_value=b"%PDF-1.7 report")
    with patch("handseal.reports.job.render_report", lambda output, **options: output.write(renderer(**options))):
        yield renderer


@pytest.fixture(scope="session")
def server_port(shared_client):
    """The port on which the app of `client` also accepts real sockets."""
    with serve_in_thread(shared_client.app) as port:
        yield port


@pytest.fixture
def server_process(client, database_url, data_directory):
    """A second server, in its own process, on the database and objects of `client`."""
    process = ServerProcess(database_url, data_directory)
    process.start()
    yield process
    process.kill()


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
