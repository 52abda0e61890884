"""Pairs a file's items with those of its baseline. Differences come only from what the user entered."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import zip_longest

from handseal.files.enums import Condition
from handseal.photos.images import PREVIEW_SIDE, THUMBNAIL_SIDE
from handseal.reports.rendering.content import PrintedItem, PrintedPhoto
from handseal.seals.manifest import Baseline, BaselineItem, BaselinePhoto


@dataclass(frozen=True)
class ItemComparison:
    before: BaselineItem | None
    after: PrintedItem

    @property
    def is_meter_replaced(self) -> bool:
        if not (self.before and self.before.reading and self.after.record.reading):
            return False
        serial_numbers = {self.before.reading.serial_number, self.after.record.reading.serial_number}
        return len(serial_numbers - {None}) > 1

    @property
    def reading_difference(self) -> Decimal | None:
        """The later value minus the earlier one, if both come from the same meter and have the same unit."""
        before = self.before.reading if self.before else None
        after = self.after.record.reading
        if not (before and after) or before.value is None or after.value is None:
            return None
        if before.unit != after.unit or self.is_meter_replaced:
            return None
        return Decimal(after.value) - Decimal(before.value)

    @property
    def is_different(self) -> bool:
        if self.before is None:
            return self.after.is_finding
        before_condition, after_condition = self.before.condition, self.after.record.condition
        # An item without a condition is not known to differ from a good one.
        is_condition_different = after_condition is not None and after_condition != (before_condition or Condition.GOOD)
        return is_condition_different or bool(self.reading_difference) or self.is_meter_replaced

    @property
    def baseline_max_side(self) -> int:
        return PREVIEW_SIDE if self.is_different else THUMBNAIL_SIDE

    @property
    def photo_pairs(self) -> list[tuple[BaselinePhoto | None, PrintedPhoto | None]]:
        """Every photo of an item that differs, and the first photo of any other."""
        pairs = list(zip_longest(self.before.photos if self.before else [], self.after.photos))
        if not pairs:
            return [(None, None)]
        return list(pairs if self.is_different else pairs[:1])


def compare_items(baseline: Baseline, items: list[PrintedItem]) -> list[ItemComparison]:
    baseline_items_by_id: dict[str | None, BaselineItem] = {item.id: item for item in baseline.items}
    comparisons = [ItemComparison(baseline_items_by_id.get(item.record.baseline_item_id), item) for item in items]
    return [comparison for comparison in comparisons if comparison.before or comparison.is_different]
