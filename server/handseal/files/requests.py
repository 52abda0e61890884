import re
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from handseal.files.enums import (
    CONTEXTS_BY_FILE_TYPE,
    AcknowledgementOutcome,
    Condition,
    FileContext,
    FileType,
    ItemState,
    PartyRole,
)
from handseal.schemas import UNSET, DeviceTime, Id, Language, RequestModel, Sha256, check_unique_ids

MAX_INTEGER = 2**31 - 1
SIGNATURE_WIDTH = 600
SIGNATURE_HEIGHT = 240
SIGNATURE_PATH_PATTERN = re.compile(r"(?=M)(?:[ML](?: *+[0-9]{1,3}+ ++[0-9]{1,3}+(?![0-9]))++ *+)++")


def check_signature_path(path: str) -> str:
    if not SIGNATURE_PATH_PATTERN.fullmatch(path):
        raise ValueError("expected M and L commands with pairs of integers")
    coordinates = [int(number) for number in re.findall("[0-9]+", path)]
    if max(coordinates[0::2]) > SIGNATURE_WIDTH or max(coordinates[1::2]) > SIGNATURE_HEIGHT:
        raise ValueError(f"a point lies outside the {SIGNATURE_WIDTH}x{SIGNATURE_HEIGHT} box")
    return path


Title = Annotated[str, Field(min_length=1, max_length=80)]
FileNote = Annotated[str, Field(max_length=200)]
AssetDescription = Annotated[str, Field(max_length=200)]
PersonName = Annotated[str, Field(min_length=1, max_length=100)]
Zone = Annotated[str, Field(min_length=1, max_length=80)]
Label = Annotated[str, Field(min_length=1, max_length=120)]
Order = Annotated[int, Field(ge=-MAX_INTEGER, le=MAX_INTEGER)]
SignaturePath = Annotated[str, Field(max_length=20_000), AfterValidator(check_signature_path)]


class Reading(RequestModel):
    value: Annotated[str, Field(pattern=r"^-?[0-9]+(\.[0-9]+)?$", max_length=40)] | None
    unit: Annotated[str, Field(max_length=10)]
    serial_number: Annotated[str, Field(max_length=60)] | None


class Party(RequestModel):
    name: PersonName
    role: PartyRole


Parties = Annotated[list[Party], Field(max_length=10)]


class ItemFields(RequestModel):
    id: Id
    state: ItemState = UNSET
    is_extra: bool = UNSET
    skip_reason: Annotated[str, Field(max_length=300)] | None = None
    template_key: Annotated[str, Field(max_length=60)] | None = None
    condition: Condition | None = None
    note: Annotated[str, Field(max_length=1_000)] | None = None
    reading: Reading | None = None
    baseline_item_id: Id | None = None


class ItemCreate(ItemFields):
    zone: Zone
    label: Label
    order: Order


class ItemUpdate(ItemFields):
    """Only the changed fields. An unknown id with `zone`, `label` and `order` adds the item."""

    zone: Zone = UNSET
    label: Label = UNSET
    order: Order = UNSET


class FileCreate(RequestModel):
    id: Id
    type: FileType
    context: FileContext
    title: Title
    location_enabled: bool
    created_at: DeviceTime
    items: list[ItemCreate]
    note: FileNote | None = None
    asset_description: AssetDescription | None = None
    parties: Parties = Field(default_factory=list)
    language: Language = Language.EN
    baseline_file_id: Id | None = None

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.context not in CONTEXTS_BY_FILE_TYPE[self.type]:
            raise ValueError(f"context={self.context} does not suit type={self.type}")
        check_unique_ids(item.id for item in self.items)
        return self


class FileUpdate(RequestModel):
    title: Title = UNSET
    note: FileNote | None = None
    asset_description: AssetDescription | None = None
    parties: Parties = UNSET
    language: Language = UNSET
    location_enabled: bool = UNSET
    items: list[ItemUpdate] = Field(default_factory=list)
    removed_item_ids: list[Id] = Field(default_factory=list)

    @model_validator(mode="after")
    def check_item_ids(self) -> Self:
        check_unique_ids(item.id for item in self.items)
        return self


class AcknowledgementCreate(RequestModel):
    name: PersonName
    role: PartyRole
    outcome: AcknowledgementOutcome
    remarks: Annotated[str, Field(max_length=2_000)] | None = None
    signature_svg_path: SignaturePath | None = None
    photo_count: Annotated[int, Field(ge=0, le=MAX_INTEGER)]
    recorded_at: DeviceTime
    content_hash: Sha256
