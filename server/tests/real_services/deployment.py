"""Uses and inspects the running processes."""

import json
from contextlib import contextmanager
from dataclasses import dataclass, field, replace

from sqlalchemy import NullPool, create_engine
from sqlmodel import Session
from websockets.sync.client import connect

from handseal.accounts.access import format_user_key_prefix
from stand_in_server.usage import count_user_rows
from tests.real_services.backends import Mailpit
from tests.real_services.processes import REQUEST_TIMEOUT_SECONDS, Process, create_client
from tests.support.api import Account, generate_email, get_json
from tests.support.servers import HOST


def move_account(account, api):
    """Return the same session, with its requests going to `api`."""
    return replace(account, client=create_client(api.url))


def receive_event(websocket):
    return json.loads(websocket.recv(REQUEST_TIMEOUT_SECONDS))


@contextmanager
def subscribe_to_events(account, api):
    with connect(f"ws://{HOST}:{api.port}/events", proxy=None) as websocket:
        websocket.send(json.dumps({"token": account.token}))
        assert receive_event(websocket) == {"type": "ready"}
        yield websocket


def verify_code(api, email, code):
    client = create_client(api.url)
    result = get_json(client.post("/auth/verify", json={"email": email, "code": code}))
    return Account(client, result["user"]["id"], email, result["token"])


@dataclass
class Deployment:
    environment: dict[str, str]
    first_api: Process
    second_api: Process
    worker: Process
    mailpit: Mailpit
    s3_client: object
    app_store: object
    used_codes: list[str] = field(default_factory=list)

    def sign_in(self):
        """Request the code from the second process, and return an account that uses the first."""
        email = generate_email()
        create_client(self.second_api.url).post("/auth/code", json={"email": email}).raise_for_status()
        return verify_code(self.first_api, email, self.read_code())

    def read_code(self):
        code = self.mailpit.read_code()
        self.used_codes.append(code)
        return code

    def list_object_versions(self, account):
        """Return the delete markers too."""
        prefix = format_user_key_prefix(account.id)
        listing = self.s3_client.list_object_versions(Bucket=self.environment["S3_BUCKET"], Prefix=prefix)
        return listing.get("Versions", []) + listing.get("DeleteMarkers", [])

    def read_objects(self, account):
        return [
            self.s3_client.get_object(Bucket=self.environment["S3_BUCKET"], Key=version["Key"])["Body"].read()
            for version in self.list_object_versions(account)
        ]

    def count_rows(self, account):
        with Session(create_engine(self.environment["DATABASE_URL"], poolclass=NullPool)) as session:
            return count_user_rows(session, account.id)

    def read_logs(self):
        return "".join(process.read_log() for process in (self.first_api, self.second_api, self.worker))
