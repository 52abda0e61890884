"""The production entries on real MySQL, MinIO, Redis and Mailpit. Only the two stores are fakes."""

from contextlib import ExitStack
from ipaddress import ip_address

import boto3
import pytest
from cryptography import x509

from tests.real_services.deployment import Deployment, Mailpit
from tests.real_services.processes import (
    find_free_port,
    is_port_open,
    is_url_healthy,
    run_api,
    run_process,
    run_redis,
    run_worker,
    wait_for_api,
    wait_for_worker,
)
from tests.support.certificates import issue_certificate
from tests.support.fake_app_store import serve_fake_app_store
from tests.support.fake_google_play import serve_fake_google_play
from tests.support.production_environment import PUBLIC_URL, build_production_environment
from tests.support.servers import HOST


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
    port = find_free_port()
    command = ["minio", "server", data_directory / "minio", "--address", f"{HOST}:{port}"]
    environment = {
        "MINIO_ROOT_USER": base_environment["S3_ACCESS_KEY_ID"],
        "MINIO_ROOT_PASSWORD": base_environment["S3_SECRET_ACCESS_KEY"],
        "MINIO_UPDATE": "off",
        "MINIO_BROWSER": "off",
    }
    with run_process(command, data_directory / "minio.log", port=port, environment=environment) as process:
        process.wait_until_ready(lambda: is_url_healthy(f"{process.url}/minio/health/cluster"))
        yield process


@pytest.fixture(scope="session")
def s3_client(minio, base_environment):
    return boto3.client(
        "s3",
        endpoint_url=minio.url,
        region_name="us-east-1",
        aws_access_key_id=base_environment["S3_ACCESS_KEY_ID"],
        aws_secret_access_key=base_environment["S3_SECRET_ACCESS_KEY"],
    )


@pytest.fixture(scope="session")
def redis_url(data_directory):
    port = find_free_port()
    with run_redis(port, data_directory):
        yield f"redis://{HOST}:{port}"


@pytest.fixture(scope="session")
def start_mailpit(tmp_path_factory, base_environment):
    """Return a function that starts a Mailpit that requires the password, with a certificate of a new authority."""

    def start_mailpit(tls_option):
        directory = tmp_path_factory.mktemp("mailpit")
        authority = issue_certificate("Test authority", is_authority=True)
        host_names = x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))])
        identity = issue_certificate("Mailpit", issuer=authority, extensions=[host_names])
        (directory / "authority.pem").write_text(authority.certificate_pem)
        (directory / "certificate.pem").write_text(identity.certificate_pem)
        (directory / "key.pem").write_text(identity.private_key_pem)
        port, smtp_port = find_free_port(), find_free_port()
        command = [
            *("mailpit", "--disable-version-check", "--smtp-disable-rdns", "--database", directory / "mailpit.db"),
            *("--listen", f"{HOST}:{port}", "--smtp", f"{HOST}:{smtp_port}", tls_option),
        ]
        environment = {"MP_SMTP_AUTH": f"{base_environment['SMTP_USERNAME']}:{base_environment['SMTP_PASSWORD']}"}
        if tls_option != "--smtp-auth-allow-insecure":
            command += ["--smtp-tls-cert", directory / "certificate.pem", "--smtp-tls-key", directory / "key.pem"]
        process = stack.enter_context(run_process(command, directory / "log", port=port, environment=environment))
        process.wait_until_ready(lambda: is_port_open(port) and is_port_open(smtp_port))
        return Mailpit(process.url, smtp_port, directory / "authority.pem")

    with ExitStack() as stack:
        yield start_mailpit


@pytest.fixture(scope="session")
def mailpit(start_mailpit):
    return start_mailpit("--smtp-require-starttls")


@pytest.fixture(scope="session")
def environment(base_environment, database_url, minio, s3_client, redis_url, mailpit):
    # Object Lock turns versioning on, and lets a test make the deletion of one object fail.
    s3_client.create_bucket(Bucket=base_environment["S3_BUCKET"], ObjectLockEnabledForBucket=True)
    return base_environment | {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "S3_ENDPOINT_URL": minio.url,
        "AWS_EC2_METADATA_DISABLED": "true",
        "SMTP_PORT": str(mailpit.smtp_port),
        "SSL_CERT_FILE": str(mailpit.authority_path),
        "MAINTENANCE_INTERVAL_SECONDS": "1",
    }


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
