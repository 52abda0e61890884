import json
import secrets

from handseal.keys import generate_key_variables
from tests.support.fake_app_store import APPLE_ID
from tests.support.fake_google_play import PUSH_ACCOUNT_EMAIL
from tests.support.servers import HOST

PUBLIC_URL = "https://handseal.example.com"


def build_production_environment(directory, app_store, google_play):
    """Return a valid configuration of the production entries, whose stores are the given fakes.

    A test that starts an entry must replace the addresses of the other services.
    """
    root_certificate_path = directory / "app-store-root.cer"
    root_certificate_path.write_bytes(app_store.chain.root.certificate_der)
    return generate_key_variables() | {
        "PUBLIC_URL": PUBLIC_URL,
        "DATABASE_URL": f"mysql+pymysql://handseal@{HOST}/handseal",
        "REDIS_URL": f"redis://{HOST}",
        "S3_ENDPOINT_URL": f"http://{HOST}",
        "S3_BUCKET": "handseal",
        "S3_ACCESS_KEY_ID": secrets.token_hex(8),
        "S3_SECRET_ACCESS_KEY": secrets.token_hex(16),
        "SMTP_HOST": HOST,
        "SMTP_USERNAME": "handseal",
        "SMTP_PASSWORD": secrets.token_hex(16),
        "MAIL_SENDER_ADDRESS": "no-reply@example.com",
        "APPLE_TEAM_ID": "TEAM123456",
        "ANDROID_CERTIFICATE_FINGERPRINTS": json.dumps([secrets.token_bytes(32).hex(":").upper()]),
        "APP_STORE_APPLE_ID": str(APPLE_ID),
        "APP_STORE_ROOT_CERTIFICATE_PATH": str(root_certificate_path),
        "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": str(google_play.write_service_account(directory / "service-account.json")),
        "GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL": PUSH_ACCOUNT_EMAIL,
        "GOOGLE_PLAY_API_URL": google_play.url,
        "GOOGLE_CERTIFICATES_URL": google_play.certificates_url,
    }
