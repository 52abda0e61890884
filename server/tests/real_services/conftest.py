"""The production entries on real MySQL, MinIO, Redis and Mailpit. Only the two stores are fakes."""

from contextlib import ExitStack

import pytest

from tests.real_services.backends import (
    build_service_environment,
    create_s3_client,
    run_mailpit,
    run_minio,
    run_redis,
)
from tests.real_services.deployment import Deployment
from tests.real_services.processes import find_free_port, run_api, run_worker, wait_for_api, wait_for_worker
from tests.support.fake_app_store import serve_fake_app_store
from tests.support.fake_google_play import serve_fake_google_play
from tests.support.production_environment import PUBLIC_URL, build_production_environment


@pytest.fixture(scope="session")
def app_store():
    with serve_fake_app_store() as store:
        yield store


@pytest.fixture(scope="session")
def google_play():
    with serve_fake_google_play(PUBLIC_URL) as store:
        yield store


@pytest.fixture(scope="session")
def base_environment(data_directory, app_store, google_play):
    return build_production_environment(data_directory, app_store, google_play)


@pytest.fixture(scope="session")
def minio(data_directory, base_environment):
    with run_minio(data_directory, base_environment) as process:
        yield process


@pytest.fixture(scope="session")
def s3_client(minio, base_environment):
    return create_s3_client(minio, base_environment)


@pytest.fixture(scope="session")
def redis_url(data_directory):
    with run_redis(find_free_port(), data_directory) as url:
        yield url


@pytest.fixture(scope="session")
def start_mailpit(tmp_path_factory, base_environment):
    def start_mailpit(tls_option):
        return stack.enter_context(run_mailpit(tmp_path_factory.mktemp("mailpit"), base_environment, tls_option))

    with ExitStack() as stack:
        yield start_mailpit


@pytest.fixture(scope="session")
def mailpit(start_mailpit):
    return start_mailpit("--smtp-require-starttls")


@pytest.fixture(scope="session")
def environment(base_environment, database_url, minio, s3_client, redis_url, mailpit):
    # Object Lock turns versioning on, and lets a test make the deletion of one object fail.
    s3_client.create_bucket(Bucket=base_environment["S3_BUCKET"], ObjectLockEnabledForBucket=True)
    service_environment = build_service_environment(database_url, redis_url, minio, mailpit)
    return base_environment | service_environment | {"MAINTENANCE_INTERVAL_SECONDS": "1"}


@pytest.fixture(scope="session")
def deployment(environment, data_directory, mailpit, s3_client, app_store):
    with (
        run_api(environment, data_directory / "first-api.log") as first_api,
        run_api(environment, data_directory / "second-api.log") as second_api,
        run_worker(environment, data_directory / "worker.log") as worker,
    ):
        wait_for_api(first_api)
        wait_for_api(second_api)
        wait_for_worker(worker)
        yield Deployment(environment, first_api, second_api, worker, mailpit, s3_client, app_store)


@pytest.fixture
def account(deployment):
    return deployment.sign_in()
