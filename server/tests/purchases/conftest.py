"""Each fixture puts the production adapter of a store into the app, and yields the fake that it talks to."""

from dataclasses import replace

import pytest

from handseal.adapters.app_store import AppStoreVerifier
from handseal.adapters.google_play import GooglePlayClient
from tests.support.fake_app_store import APP_ID, APPLE_ID, serve_fake_app_store
from tests.support.fake_google_play import PUSH_ACCOUNT_EMAIL, serve_fake_google_play


@pytest.fixture
def app_store(context, monkeypatch):
    with serve_fake_app_store() as store:
        root_certificate = store.chain.root.certificate_der
        verifier = AppStoreVerifier(root_certificate=root_certificate, bundle_id=APP_ID, apple_id=APPLE_ID)
        monkeypatch.setattr(context, "services", replace(context.services, app_store=verifier))
        yield store


@pytest.fixture
def google_play(context, monkeypatch, tmp_path):
    with serve_fake_google_play(context.settings.public_url) as store:
        google_play_client = GooglePlayClient(
            package_name=APP_ID,
            service_account_path=store.write_service_account(tmp_path / "service-account.json"),
            push_account_email=PUSH_ACCOUNT_EMAIL,
            push_audience=store.push_audience,
            api_url=store.url,
            certificates_url=store.certificates_url,
        )
        monkeypatch.setattr(context, "services", replace(context.services, google_play=google_play_client))
        yield store


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.getfixturevalue(request.param)
