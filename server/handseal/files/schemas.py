from handseal.files.enums import (
    AcknowledgementOutcome,
    Condition,
    FileContext,
    FileStatus,
    FileType,
    ItemState,
    PartyRole,
)
from handseal.files.requests import Party, Reading
from handseal.photos.schemas import Photo
from handseal.schemas import ApiModel, Language, ServerTime
from handseal.seals.schemas import Seal


class Item(ApiModel):
    id: str
    zone: str
    label: str
    order: int
    state: ItemState
    skip_reason: str | None
    is_extra: bool
    template_key: str | None
    condition: Condition | None
    note: str | None
    reading: Reading | None
    baseline_item_id: str | None


class Acknowledgement(ApiModel):
    id: str
    name: str
    role: PartyRole
    outcome: AcknowledgementOutcome
    remarks: str | None
    signature_svg_path: str | None
    photo_count: int
    recorded_at: str
    content_hash: str


class BaselinePhoto(ApiModel):
    id: str
    sha256: str


class BaselineItem(ApiModel):
    id: str
    zone: str
    label: str
    state: ItemState
    skip_reason: str | None
    condition: Condition | None
    note: str | None
    reading: Reading | None
    photos: list[BaselinePhoto]


class Baseline(ApiModel):
    file_id: str
    title: str
    context: FileContext
    seal_id: str
    manifest_hash: str
    server_timestamp: ServerTime
    items: list[BaselineItem]


class FileSummary(ApiModel):
    id: str
    type: FileType
    context: FileContext
    title: str
    status: FileStatus
    revision: int
    photo_count: int
    created_at: str
    sealed_at: ServerTime | None


class FileDetail(FileSummary):
    note: str | None
    asset_description: str | None
    parties: list[Party]
    language: Language
    location_enabled: bool
    manifest_hash: str | None
    seal_id: str | None
    items: list[Item]
    photos: list[Photo]
    acknowledgements: list[Acknowledgement]
    baseline: Baseline | None
    seal: Seal | None


class FilePage(ApiModel):
    files: list[FileSummary]
    next_cursor: str | None
