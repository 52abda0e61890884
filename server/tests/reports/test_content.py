from decimal import Decimal

import pytest

from handseal.photos.images import LARGE_SIDE, PREVIEW_SIDE
from handseal.reports.rendering.comparison import compare_items
from handseal.reports.rendering.content import MAX_LARGE_IMAGE_COUNT, arrange_items
from handseal.seals.manifest import Manifest
from tests.reports.factories import build_item, build_linked_manifest, build_manifest, build_photo, build_reading


def list_comparisons(document):
    manifest = Manifest.model_validate(document)
    return compare_items(manifest.baseline, arrange_items(manifest))


def compare_fields(before_fields, after_fields):
    [comparison] = list_comparisons(build_linked_manifest(before_fields, after_fields))
    return comparison


def test_photo_numbers_equal_those_of_the_archive():
    item = build_item()
    manifest = build_manifest([item], photos=[build_photo(item, number) for number in (2, 3, 1)])

    [printed_item] = arrange_items(Manifest.model_validate(manifest))

    numbers = [(photo.number, photo.record.archive_path[:10]) for photo in printed_item.photos]
    assert numbers == [(1, "photos/001"), (2, "photos/002"), (3, "photos/003")]


def test_findings_beyond_the_limit_of_large_images_use_the_preview():
    manifest = build_manifest([build_item(isExtra=True) for _ in range(MAX_LARGE_IMAGE_COUNT + 1)])

    items = arrange_items(Manifest.model_validate(manifest))

    assert [item.photos[0].max_side for item in items[-2:]] == [LARGE_SIDE, PREVIEW_SIDE]


@pytest.mark.parametrize(
    ("before", "after", "expected"),
    [
        (build_reading("4821.6"), build_reading("6930.4"), Decimal("2108.8")),
        (build_reading("3", "keys"), build_reading("2", "keys"), Decimal(-1)),
        (build_reading("10", serial_number="A"), build_reading("12"), Decimal(2)),
        (build_reading("10", serial_number="A"), build_reading("12", serial_number="B"), None),
        (build_reading("10", "km"), build_reading("12", "mi"), None),
        (build_reading(None), build_reading("12"), None),
        (None, build_reading("12"), None),
    ],
)
def test_reading_difference_needs_one_meter_and_one_unit(before, after, expected):
    assert compare_fields({"reading": before}, {"reading": after}).reading_difference == expected


@pytest.mark.parametrize(
    ("before", "after", "expected"),
    [
        ("good", "damaged", True),
        ("damaged", "good", True),
        (None, "worn", True),
        ("worn", "worn", False),
        (None, "good", False),
        ("damaged", None, False),
    ],
)
def test_item_differs_if_its_condition_was_marked_differently(before, after, expected):
    assert compare_fields({"condition": before}, {"condition": after}).is_different is expected


def test_unlinked_item_is_compared_only_if_it_is_a_finding():
    manifest = build_linked_manifest({}, {})
    manifest["items"] += [build_item(label="New scratch", isExtra=True), build_item(label="Balcony")]

    assert [comparison.after.record.label for comparison in list_comparisons(manifest)] == ["Walls", "New scratch"]
