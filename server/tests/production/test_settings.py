import base64
import json
import os
import subprocess
import sys
from unittest.mock import patch

import pytest

from handseal.production.settings import ProductionSettings, load_settings
from tests.support.fake_app_store import serve_fake_app_store
from tests.support.fake_google_play import serve_fake_google_play
from tests.support.production_environment import PUBLIC_URL, build_production_environment
from tests.support.servers import SERVER_DIRECTORY

REQUIRED_VARIABLES = [name.upper() for name, field in ProductionSettings.model_fields.items() if field.is_required()]


@pytest.fixture(scope="module")
def environment(tmp_path_factory):
    with serve_fake_app_store() as app_store, serve_fake_google_play(PUBLIC_URL) as google_play:
        return build_production_environment(tmp_path_factory.mktemp("settings"), app_store, google_play)


def load_settings_from(environment):
    with patch.dict(os.environ, environment, clear=True):
        return load_settings()


def list_problems(environment):
    with pytest.raises(SystemExit) as exit_info:
        load_settings_from(environment)
    return [line.strip() for line in exit_info.value.code.splitlines()[1:]]


@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(environment, variable_name):
    assert list_problems(environment | {variable_name: ""}) == [f"{variable_name}: Field required"]


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("SECRET_KEY", "please-change-me-before-going-live-1234"),
        ("SECRET_KEY", "ab" * 32),
        ("MASTER_KEYS", json.dumps({1: base64.b64encode(bytes(32)).decode()})),
        ("MASTER_KEYS", '{"1": "changeme"}'),
        ("MASTER_KEYS", "changeme"),
        ("SIGNING_KEYS", '["changeme"]'),
        ("S3_ACCESS_KEY_ID", "minioadmin"),
        ("S3_SECRET_ACCESS_KEY", "<access key>"),
        ("SMTP_PASSWORD", "your-password"),
        ("DATABASE_URL", "mysql+pymysql://handseal:changeme@127.0.0.1/handseal"),
        ("DATABASE_URL", "sqlite://"),
        ("REDIS_URL", "redis://:password@127.0.0.1"),
        ("REDIS_URL", "rediss://127.0.0.1"),
        ("PUBLIC_URL", "http://handseal.example.com"),
        ("PUBLIC_URL", "http://localhost.example.com"),
        ("GOOGLE_CERTIFICATES_URL", "http://certificates.example.com"),
        ("APP_STORE_ROOT_CERTIFICATE_PATH", __file__),
        ("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH", __file__),
    ],
)
def test_unsafe_value_is_named_and_not_printed(environment, variable_name, value):
    [problem] = list_problems(environment | {variable_name: value})

    assert problem.startswith(f"{variable_name}: ")
    assert value not in problem


def test_plain_http_is_allowed_on_loopback(environment):
    public_url = "http://127.0.0.1:8000"

    assert load_settings_from(environment | {"PUBLIC_URL": public_url}).public_url == public_url


def test_tester_emails_are_lowercased(environment):
    settings = load_settings_from(environment | {"TESTER_EMAILS": '["Review@Example.com"]'})

    assert settings.tester_emails == {"review@example.com"}


@pytest.mark.parametrize("arguments", [["uvicorn", "handseal.main:app"], ["handseal.worker"]], ids=["api", "worker"])
def test_entry_refuses_to_start_without_its_secrets(arguments):
    command = [sys.executable, "-m", *arguments]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, env={}, capture_output=True, text=True, timeout=120)

    assert result.returncode != 0
    assert "SECRET_KEY: Field required" in result.stderr
