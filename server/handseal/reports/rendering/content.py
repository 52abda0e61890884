"""Arranges a manifest's items and photos in the order in which the report prints them."""

from dataclasses import dataclass, field
from itertools import groupby

from handseal.files.enums import Condition
from handseal.photos.images import LARGE_SIDE, PREVIEW_SIDE
from handseal.seals.manifest import Manifest, ManifestItem, ManifestPhoto

COVER_PHOTO_COUNT = 3

# Each large image needs its original decoded and is about 3 times a preview's size. Later ones use the preview.
MAX_LARGE_IMAGE_COUNT = 100


@dataclass(frozen=True)
class PrintedPhoto:
    number: int
    record: ManifestPhoto
    max_side: int


@dataclass(frozen=True)
class PrintedItem:
    record: ManifestItem
    photos: list[PrintedPhoto] = field(default_factory=list)

    @property
    def is_finding(self) -> bool:
        return self.record.is_extra or self.record.condition is Condition.DAMAGED


@dataclass(frozen=True)
class Zone:
    name: str
    items: list[PrintedItem]

    @property
    def photos(self) -> list[PrintedPhoto]:
        return [photo for item in self.items for photo in item.photos]


def arrange_items(manifest: Manifest) -> list[PrintedItem]:
    """Number the photos as the archive does: by item, then in the order of their paths."""
    photos_by_item_id = manifest.group_photos_by_item()
    items = [PrintedItem(record) for record in manifest.items]
    photo_count = 0
    finding_photo_count = 0
    for item in items:
        for photo in photos_by_item_id[item.record.id]:
            photo_count += 1
            finding_photo_count += item.is_finding
            is_large = item.is_finding and finding_photo_count <= MAX_LARGE_IMAGE_COUNT
            item.photos.append(PrintedPhoto(photo_count, photo, LARGE_SIDE if is_large else PREVIEW_SIDE))
    return items


def group_by_zone(items: list[PrintedItem]) -> list[Zone]:
    return [Zone(name, list(zone_items)) for name, zone_items in groupby(items, key=lambda item: item.record.zone)]


def select_cover_photos(items: list[PrintedItem]) -> list[PrintedPhoto]:
    """Prefer findings, then one photo of each zone; meters and other readings come last."""
    seen_zones = set()
    ranked_photos = []
    for item in items:
        for index, photo in enumerate(item.photos):
            rank = (index, not item.is_finding, item.record.reading is not None, item.record.zone in seen_zones)
            ranked_photos.append((rank, photo))
            seen_zones.add(item.record.zone)
    ranked_photos.sort(key=lambda ranked_photo: ranked_photo[0])
    return sorted((photo for _, photo in ranked_photos[:COVER_PHOTO_COUNT]), key=lambda photo: photo.number)
