from pathlib import Path

from fastapi import FastAPI

from handseal.app import create_app
from handseal.settings import Limits, Settings
from stand_in_server import routes
from stand_in_server.faults import FaultMiddleware, Faults
from stand_in_server.keys import load_or_create_keys
from stand_in_server.stand_ins import StandIns

# Every local client has the same address.
HOURLY_REQUESTS_PER_CLIENT = 1_000_000


def create_stand_in_settings(
    database_url: str, public_url: str, data_directory: Path, preview_url: str | None = None
) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        passkey_origin=preview_url,
        limits=Limits(
            hourly_codes_per_client=HOURLY_REQUESTS_PER_CLIENT,
            hourly_passkey_challenges_per_client=HOURLY_REQUESTS_PER_CLIENT,
        ),
        **load_or_create_keys(data_directory / "keys.json"),
    )


def create_stand_in_app(settings: Settings, stand_ins: StandIns) -> FastAPI:
    """Return the real app on stand-in services, plus the `/dev` routes and fault injection."""
    app = create_app(settings, stand_ins.to_services())
    app.state.stand_ins = stand_ins
    app.state.faults = Faults()
    app.include_router(routes.router)
    app.add_middleware(FaultMiddleware)
    return app
