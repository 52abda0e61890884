from handseal.adapters.app_store import AppStoreVerifier
from handseal.adapters.celery_job_queue import CeleryJobQueue
from handseal.adapters.google_play import GooglePlayClient
from handseal.adapters.redis_event_bus import RedisEventBus
from handseal.adapters.s3 import S3ObjectStore
from handseal.adapters.smtp import SmtpMailSender
from handseal.production.settings import ProductionSettings
from handseal.purchases.routes import GOOGLE_PLAY_WEBHOOK_PATH
from handseal.services import Services


def create_services(settings: ProductionSettings) -> Services:
    """No adapter connects before its first call, so the worker can fork after this."""
    redis_url = settings.redis_url.get_secret_value()
    return Services(
        object_store=S3ObjectStore(
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id.get_secret_value(),
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        ),
        mail_sender=SmtpMailSender(
            host=settings.smtp_host,
            port=settings.smtp_port,
            tls_mode=settings.smtp_tls_mode,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            sender=settings.mail_sender_address,
        ),
        job_queue=CeleryJobQueue(redis_url),
        event_bus=RedisEventBus(redis_url),
        app_store=AppStoreVerifier(
            root_certificate=settings.app_store_root_certificate_path.read_bytes(),
            bundle_id=settings.app_id,
            apple_id=settings.app_store_apple_id,
        ),
        google_play=GooglePlayClient(
            package_name=settings.app_id,
            service_account_path=settings.google_play_service_account_path,
            push_account_email=settings.google_play_push_account_email,
            push_audience=f"{settings.public_url}{GOOGLE_PLAY_WEBHOOK_PATH}",
            api_url=settings.google_play_api_url,
            certificates_url=settings.google_certificates_url,
        ),
    )
