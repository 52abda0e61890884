import re
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated
from urllib.parse import parse_qs, urlsplit

from cryptography import x509
from pydantic import (
    AfterValidator,
    EmailStr,
    FilePath,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import SettingsConfigDict, SettingsError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from handseal.adapters.google_play import load_credentials
from handseal.adapters.smtp import TlsMode
from handseal.jobs.maintenance import MAINTENANCE_INTERVAL
from handseal.seals.signing import Signer
from handseal.settings import Settings
from handseal.storage.encryption import MasterKeyring

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
PLACEHOLDER_PATTERN = re.compile(
    r"(change|replace)[-_ ]?(me|this)|placeholder|example|^(your[-_ ].*|<.*>|secret|password|minioadmin|todo|x+|\.+)$",
    re.IGNORECASE,
)
MIN_DISTINCT_KEY_CHARACTERS = 10


def check_not_placeholder(secret: SecretStr) -> SecretStr:
    if PLACEHOLDER_PATTERN.search(secret.get_secret_value()):
        raise ValueError("holds a placeholder instead of a secret")
    return secret


def check_random_key(key: SecretStr) -> SecretStr:
    if len(set(key.get_secret_value())) < MIN_DISTINCT_KEY_CHARACTERS:
        raise ValueError("is not random; generate it with `python -m handseal.keys`")
    return check_not_placeholder(key)


def check_url_password(url: SecretStr) -> SecretStr:
    check_not_placeholder(SecretStr(urlsplit(url.get_secret_value()).password or ""))
    return url


def check_https(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme != "https" and parts.hostname not in LOOPBACK_HOSTS:
        raise ValueError("must start with https:// unless its host is loopback")
    return url


@contextmanager
def require_format(expected_format: str) -> Iterator[None]:
    """Replace a parser's error, whose message may quote the secret."""
    try:
        yield
    except (ValueError, TypeError, ArgumentError):
        raise ValueError(f"must be {expected_format}") from None


Credential = Annotated[SecretStr, AfterValidator(check_not_placeholder)]
HttpsUrl = Annotated[str, AfterValidator(check_https)]


class ProductionSettings(Settings):
    """Adds the addresses and credentials of the real services, and refuses values that are unsafe in production."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    redis_url: SecretStr

    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: Credential
    s3_secret_access_key: Credential

    smtp_host: str
    smtp_port: int = 587
    smtp_tls_mode: TlsMode = "starttls"
    smtp_username: str
    smtp_password: Credential
    mail_sender_address: EmailStr

    app_store_apple_id: int
    app_store_root_certificate_path: FilePath

    google_play_service_account_path: FilePath
    google_play_push_account_email: EmailStr
    google_play_api_url: HttpsUrl = "https://androidpublisher.googleapis.com"
    google_certificates_url: HttpsUrl = "https://www.googleapis.com/oauth2/v1/certs"

    worker_concurrency: PositiveInt = 2
    maintenance_interval_seconds: PositiveFloat = MAINTENANCE_INTERVAL.total_seconds()

    _check_public_url = field_validator("public_url")(check_https)
    _check_secret_key = field_validator("secret_key")(check_random_key)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: SecretStr) -> SecretStr:
        with require_format("a mysql+pymysql:// URL"):
            if make_url(url.get_secret_value()).drivername != "mysql+pymysql":
                raise ValueError
        return check_url_password(url)

    @field_validator("redis_url")
    @classmethod
    def check_redis_url(cls, url: SecretStr) -> SecretStr:
        parts = urlsplit(url.get_secret_value())
        if parts.scheme not in ("redis", "rediss"):
            raise ValueError("must be a redis:// or rediss:// URL")
        if parts.scheme == "rediss" and "ssl_cert_reqs" not in parse_qs(parts.query):
            raise ValueError("needs ?ssl_cert_reqs=required, because Celery accepts any certificate by default")
        return check_url_password(url)

    @field_validator("master_keys")
    @classmethod
    def check_master_keys(cls, keys: dict[int, SecretStr]) -> dict[int, SecretStr]:
        with require_format("32-byte keys in base64, by version"):
            MasterKeyring(keys)
        return {version: check_random_key(key) for version, key in keys.items()}

    @field_validator("signing_keys")
    @classmethod
    def check_signing_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        with require_format("unencrypted P-256 private keys in PEM"):
            Signer(keys)
        return keys

    @field_validator("app_store_root_certificate_path")
    @classmethod
    def check_root_certificate(cls, path: Path) -> Path:
        with require_format("the path of a certificate in DER"):
            x509.load_der_x509_certificate(path.read_bytes())
        return path

    @field_validator("google_play_service_account_path")
    @classmethod
    def check_service_account(cls, path: Path) -> Path:
        with require_format("the path of a service account's JSON key"):
            load_credentials(path)
        return path


def load_settings() -> ProductionSettings:
    """Read the environment, or exit with one line for each variable that is missing or invalid."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [
            f"{'__'.join(map(str, detail['loc'])).upper()}: {detail['msg'].removeprefix('Value error, ')}"
            for detail in error.errors()
        ]
    except SettingsError as error:
        # The error names its field only in the message, in quotes.
        field_name = str(error).split('"')[1]
        problems = [f"{field_name.upper()}: must be JSON"]
    sys.exit("\n  ".join(["Handseal cannot start, because its configuration is invalid:", *problems]))
