"""A client of the stand-in server, in process or over a socket, and builders of request bodies."""

import hashlib
import re
from dataclasses import dataclass, field
from uuid import uuid4

from tests.support.jpegs import build_jpeg

DEVICE_TIME = "2027-01-10T10:12:44.000+01:00"


def generate_id():
    return str(uuid4())


def generate_email():
    return f"{uuid4().hex}@example.com"


def compute_sha256(content):
    return hashlib.sha256(content).hexdigest()


def get_refusal(response):
    return response.status_code, response.json().get("reason")


def get_json(response):
    assert response.is_success, response.text
    return response.json()


def build_item(**fields):
    item = {"id": generate_id(), "zone": "Living room", "label": "Walls", "order": 0, "state": "todo", "isExtra": False}
    return item | fields


def build_file(**fields):
    return {
        "id": generate_id(),
        "type": "home",
        "context": "move_in",
        "title": "Flat 3B move-in",
        "locationEnabled": False,
        "createdAt": DEVICE_TIME,
        "items": [build_item()],
    } | fields


def build_acknowledgement(**fields):
    return {
        "name": "Mme Durand",
        "role": "landlord",
        "outcome": "agrees",
        "remarks": None,
        "signatureSvgPath": "M 10 20 L 600 240",
        "photoCount": 1,
        "recordedAt": DEVICE_TIME,
        "contentHash": "a" * 64,
    } | fields


def request_code(client, email):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return read_code(client, email)


def read_code(client, email):
    newest_mail = client.get("/dev/mail", params={"to": email}).json()[0]
    return re.search(r"\d{6}", newest_mail["text"])[0]


def sign_in(client, email=None):
    email = email or generate_email()
    result = get_json(client.post("/auth/verify", json={"email": email, "code": request_code(client, email)}))
    return Account(client, result["user"]["id"], email, result["token"])


@dataclass
class Account:
    client: object
    id: str
    email: str
    token: str

    @property
    def auth_headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def send(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.auth_headers | (headers or {}), **options)

    def create_file(self, **fields):
        detail = get_json(self.send("POST", "/files", json=build_file(**fields)))
        return File(self, detail["id"], [item["id"] for item in detail["items"]])

    def create_ready_file(self, photo_count=1, **fields):
        file = self.create_file(**fields)
        for _ in range(photo_count):
            file.add_photo()
        return file

    def create_sealed_file(self, photo_count=1, **fields):
        file = self.create_ready_file(photo_count, **fields)
        self.buy_product(fields.get("type", "home"))
        get_json(file.seal())
        return file

    def order_product(self, product):
        """Pay at the store, and return the body for `POST /purchases`."""
        return get_json(self.client.post("/dev/store/purchases", json={"userId": self.id, "product": product}))

    def buy_product(self, product):
        return get_json(self.send("POST", "/purchases", json=self.order_product(product)))

    def submit_receipt(self, store, receipt):
        return self.send("POST", "/purchases", json={"store": store.name, "receipt": receipt})

    def list_credits(self):
        return get_json(self.send("GET", "/credits"))

    def list_credit_states(self):
        return sorted(credit["state"] for credit in self.list_credits())

    def get_usage(self):
        return get_json(self.client.get(f"/dev/users/{self.id}/usage"))


@dataclass
class File:
    account: Account
    id: str
    item_ids: list[str]
    photo_ids: list[str] = field(default_factory=list)

    def send(self, method, path_suffix="", **options):
        return self.account.send(method, f"/files/{self.id}{path_suffix}", **options)

    def get_detail(self):
        return get_json(self.send("GET"))

    def update(self, **fields):
        return self.send("PATCH", json=fields)

    def build_photo(self, content=None, item_index=0):
        return Photo(self, generate_id(), self.item_ids[item_index], build_jpeg() if content is None else content)

    def add_photo(self, content=None, item_index=0, headers=None):
        photo = self.build_photo(content, item_index)
        assert get_json(photo.upload(headers))["uploadState"] == "verified"
        self.photo_ids.append(photo.id)
        return photo

    def save_acknowledgement(self, acknowledgement_id=None, **fields):
        path_suffix = f"/acknowledgements/{acknowledgement_id or generate_id()}"
        return self.send("PUT", path_suffix, json=build_acknowledgement(**fields))

    def seal(self, **fields):
        return self.send("POST", "/seal", json={"photoIds": self.photo_ids} | fields)


@dataclass
class Photo:
    file: File
    id: str
    item_id: str
    content: bytes = field(repr=False)

    @property
    def upload_headers(self):
        return {"X-Sha256": compute_sha256(self.content), "X-Item-Id": self.item_id, "X-Captured-At": DEVICE_TIME}

    def send(self, method, path_suffix="", **options):
        return self.file.send(method, f"/photos/{self.id}{path_suffix}", **options)

    def upload(self, headers=None, content=None):
        body = self.content if content is None else content
        return self.send("PUT", content=body, headers=self.upload_headers | (headers or {}))

    def resume_upload(self, offset):
        size = len(self.content)
        return self.upload({"Content-Range": f"bytes {offset}-{size - 1}/{size}"}, self.content[offset:])

    def get_offset(self):
        return int(self.send("HEAD").headers["Upload-Offset"])
