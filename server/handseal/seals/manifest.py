"""Version 1 of manifest.json and seal.json, for both writing and reading.

No model is shared with the API, so that a new API field cannot change the format. A device time stays a string,
because a datetime would not preserve how its offset was written.
"""

from pydantic import ConfigDict

from handseal.files.enums import AcknowledgementOutcome, Condition, FileContext, FileType, ItemState, PartyRole
from handseal.schemas import ApiModel, Language, ServerTime


class Document(ApiModel):
    model_config = ConfigDict(frozen=True)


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
    location_enabled: bool
    created_at: str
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
    order: int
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
    captured_at: str
    location: ManifestLocation | None
    server_received_at: ServerTime


class ManifestAcknowledgement(Document):
    name: str
    role: PartyRole
    outcome: AcknowledgementOutcome
    remarks: str | None
    signature_svg_path: str | None
    photo_count: int
    recorded_at: str


class BaselineItem(ItemEntries):
    photos: list[BaselinePhoto]


class Baseline(Document):
    file_id: str
    title: str
    context: FileContext
    seal_id: str
    manifest_hash: str
    server_timestamp: ServerTime
    items: list[BaselineItem]


class Manifest(Document):
    version: int
    file: ManifestFile
    items: list[ManifestItem]
    photos: list[ManifestPhoto]
    acknowledgements: list[ManifestAcknowledgement]
    baseline: Baseline | None

    def group_photos_by_item(self) -> dict[str, list[ManifestPhoto]]:
        """Return each item's photos by its id, in the order of their archive paths, which is the capture order."""
        photos_by_item_id: dict[str, list[ManifestPhoto]] = {item.id: [] for item in self.items}
        for photo in sorted(self.photos, key=lambda photo: photo.archive_path):
            photos_by_item_id[photo.item_id].append(photo)
        return photos_by_item_id


class SealStatement(Document):
    version: int
    seal_id: str
    manifest_hash: str
    server_timestamp: ServerTime
    photo_count: int
    key_id: str
    algorithm: str
    signature_algorithm: str
