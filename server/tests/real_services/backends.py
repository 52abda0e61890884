"""MinIO, Redis and Mailpit on loopback, with the credentials of a production environment."""

import re
from contextlib import contextmanager
from dataclasses import dataclass
from ipaddress import ip_address
from pathlib import Path

import boto3
from botocore.config import Config
from cryptography import x509

from tests.real_services.processes import create_client, find_free_port, is_port_open, is_url_healthy, run_process
from tests.support.api import get_json
from tests.support.certificates import issue_certificate
from tests.support.servers import HOST


@contextmanager
def run_minio(directory, environment):
    port = find_free_port()
    command = ["minio", "server", directory / "minio", "--address", f"{HOST}:{port}"]
    minio_environment = {
        "MINIO_ROOT_USER": environment["S3_ACCESS_KEY_ID"],
        "MINIO_ROOT_PASSWORD": environment["S3_SECRET_ACCESS_KEY"],
        "MINIO_UPDATE": "off",
        "MINIO_BROWSER": "off",
    }
    with run_process(command, directory / "minio.log", port=port, environment=minio_environment) as process:
        process.wait_until_ready(lambda: is_url_healthy(f"{process.url}/minio/health/cluster"))
        yield process


def create_s3_client(minio, environment):
    return boto3.client(
        "s3",
        endpoint_url=minio.url,
        region_name="us-east-1",
        aws_access_key_id=environment["S3_ACCESS_KEY_ID"],
        aws_secret_access_key=environment["S3_SECRET_ACCESS_KEY"],
        config=Config(signature_version="s3v4"),
    )


@contextmanager
def run_redis(port, directory):
    command = ["redis-server", "--bind", HOST, "--port", port, "--dir", directory, "--save", ""]
    with run_process(command, directory / "redis.log") as process:
        process.wait_until_ready(lambda: is_port_open(port))
        yield f"redis://{HOST}:{port}"


@dataclass
class Mailpit:
    url: str
    smtp_port: int
    authority_path: Path

    def get_newest_message(self):
        return get_json(create_client(self.url).get("/api/v1/message/latest"))

    def read_code(self):
        return re.search(r"\d{6}", self.get_newest_message()["Text"])[0]


@contextmanager
def run_mailpit(directory, environment, tls_option):
    """Start a Mailpit that requires the password, with a certificate of a new authority."""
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
    if tls_option != "--smtp-auth-allow-insecure":
        command += ["--smtp-tls-cert", directory / "certificate.pem", "--smtp-tls-key", directory / "key.pem"]
    mailpit_environment = {"MP_SMTP_AUTH": f"{environment['SMTP_USERNAME']}:{environment['SMTP_PASSWORD']}"}
    with run_process(command, directory / "mailpit.log", port=port, environment=mailpit_environment) as process:
        process.wait_until_ready(lambda: is_port_open(port) and is_port_open(smtp_port))
        yield Mailpit(process.url, smtp_port, directory / "authority.pem")


def build_service_environment(database_url, redis_url, minio, mailpit):
    """Return the variables that point the production entries at these services."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "S3_ENDPOINT_URL": minio.url,
        "AWS_EC2_METADATA_DISABLED": "true",
        "SMTP_PORT": str(mailpit.smtp_port),
        "SSL_CERT_FILE": str(mailpit.authority_path),
    }
