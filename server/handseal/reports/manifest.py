"""The parts of manifest.json and seal.json that the report, the archive and verification read."""

from datetime import datetime

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from handseal.files.enums import AcknowledgementOutcome, Condition, FileContext, FileType, ItemState, PartyRole
from handseal.schemas import Language


class Document(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True)


class Reading(Document):
    value: str | None
    unit: str
    serial_number: str | None


class Party(Document):
    name: str
    role: PartyRole


class ManifestFile(Document):
    id: str
    type: FileType
    context: FileContext
    title: str
    note: str | None
    asset_description: str | None
    parties: list[Party]
    language: Language
    created_at: datetime
    account_email: str


class ItemEntries(Document):
    id: str
    zone: str
    label: str
    state: ItemState
    skip_reason: str | None
    condition: Condition | None
    note: str | None
    reading: Reading | None


class ManifestItem(ItemEntries):
    is_extra: bool
    baseline_item_id: str | None


class ManifestLocation(Document):
    lat: str
    lng: str
    accuracy_m: str | None


class BaselinePhoto(Document):
    id: str
    sha256: str


class ManifestPhoto(BaselinePhoto):
    item_id: str
    archive_path: str
    size_bytes: int
    captured_at: datetime
    location: ManifestLocation | None
    server_received_at: datetime


class ManifestAcknowledgement(Document):
    name: str
    role: PartyRole
    outcome: AcknowledgementOutcome
    remarks: str | None
    signature_svg_path: str | None
    photo_count: int
    recorded_at: datetime


class BaselineItem(ItemEntries):
    photos: list[BaselinePhoto]


class Baseline(Document):
    file_id: str
    title: str
    context: FileContext
    seal_id: str
    manifest_hash: str
    server_timestamp: datetime
    items: list[BaselineItem]


class Manifest(Document):
    file: ManifestFile
    items: list[ManifestItem]
    photos: list[ManifestPhoto]
    acknowledgements: list[ManifestAcknowledgement]
    baseline: Baseline | None


class SealStatement(Document):
    seal_id: str
    manifest_hash: str
    server_timestamp: datetime
    photo_count: int
    key_id: str
    algorithm: str
