"""The production API: `uvicorn handseal.main:app`."""

from handseal.app import create_app
from handseal.production.access_log import AccessLogMiddleware
from handseal.production.logs import configure_logging
from handseal.production.services import create_services
from handseal.production.settings import load_settings

configure_logging()
settings = load_settings()
# The middleware is outside the app, so that it sees the app's 500 responses too.
app = AccessLogMiddleware(create_app(settings, create_services(settings)))
