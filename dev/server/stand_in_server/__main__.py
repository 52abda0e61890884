import socket
import sys
from contextlib import suppress
from pathlib import Path

import uvicorn
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from starlette.middleware.cors import CORSMiddleware

from stand_in_server.app import create_stand_in_app, create_stand_in_settings
from stand_in_server.database import prepare_database
from stand_in_server.stand_ins import StandIns

SHUTDOWN_TIMEOUT_SECONDS = 3


class Environment(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "mysql+pymysql://root@127.0.0.1:3306/handseal_dev"
    host: str = "127.0.0.1"
    port: int = 8000
    public_url: str | None = None
    # The browser preview, which is the origin of its passkeys.
    app_url: str | None = None
    data_directory: Path = Path(__file__).parents[2] / ".data"


def run_server(environment: Environment) -> None:
    try:
        prepare_database(environment.database_url)
    except OperationalError as error:
        address = make_url(environment.database_url).render_as_string(hide_password=True)
        sys.exit(f"Cannot use MySQL at {address}: {error.orig}. Start MySQL, or set DATABASE_URL.")

    # PORT=0 takes a free port, which the links in a report need to know.
    listener = socket.create_server((environment.host, environment.port))
    public_url = (environment.public_url or f"http://{environment.host}:{listener.getsockname()[1]}").rstrip("/")
    stand_ins = StandIns(environment.data_directory)
    settings = create_stand_in_settings(
        environment.database_url, public_url, environment.data_directory, environment.app_url
    )
    app = create_stand_in_app(settings, stand_ins)
    stand_ins.job_queue.start_workers(app.state.context)
    # Outside the app, so that its 500 responses get the headers too.
    app_with_cors = CORSMiddleware(
        app,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Upload-Offset", "Retry-After", "Content-Length"],
    )
    print(f"Stand-in server: {public_url}", flush=True)
    config = uvicorn.Config(app_with_cors, log_level="warning", timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS)
    with suppress(KeyboardInterrupt):
        uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    run_server(Environment())
