import { getReadingSpecification, subtractReadings } from './readings';
import type { Baseline, BaselineItem, Item, Reading } from './types';

/** An item beside its baseline. Differences come only from what the user entered, by the rules of the PDF report. */
export interface ItemComparison {
  /** Null for an item that was added to the later file. */
  before: BaselineItem | null;
  /** Null for an item that was removed from the later file. */
  after: Item | null;
  /** The later item if there is one. It names the pair. */
  subject: Pick<Item, 'id' | 'zone' | 'label'>;
  /** The later value minus the earlier one, if they differ, come from the same meter and have the same unit. */
  readingDifference: string | null;
  isMeterReplaced: boolean;
  isDifferent: boolean;
}

function hasOtherSerialNumber(before?: Reading | null, after?: Reading | null): boolean {
  return !!before?.serialNumber && !!after?.serialNumber && before.serialNumber !== after.serialNumber;
}

function computeReadingDifference(before?: Reading | null, after?: Reading | null): string | null {
  if (!before?.value || !after?.value || before.unit !== after.unit || hasOtherSerialNumber(before, after)) return null;
  const difference = subtractReadings(after.value, before.value);
  return Number(difference) === 0 ? null : difference;
}

function hasOtherCondition(before: BaselineItem | null, after: Item | null): boolean {
  if (!after) return false;
  if (!before) return after.isExtra || after.condition === 'damaged';
  // An item without a condition is not known to differ from a good one.
  return after.condition !== null && after.condition !== (before.condition ?? 'good');
}

function compareItem(before: BaselineItem | null, after: Item | null, subject: BaselineItem | Item): ItemComparison {
  const readingDifference = computeReadingDifference(before?.reading, after?.reading);
  const isMeterReplaced = hasOtherSerialNumber(before?.reading, after?.reading);
  const isDifferent = hasOtherCondition(before, after) || readingDifference !== null || isMeterReplaced;
  return { before, after, subject, readingDifference, isMeterReplaced, isDifferent };
}

/** A meter or an odometer only counts up, so a lower reading is probably mistyped. */
export function hasReadingDecreased(
  before: Pick<BaselineItem, 'reading'> | undefined,
  after: Pick<Item, 'reading' | 'templateKey'>,
): boolean {
  const kind = getReadingSpecification(after.templateKey)?.kind;
  if (kind !== 'meter' && kind !== 'odometer') return false;
  return Number(computeReadingDifference(before?.reading, after.reading)) < 0;
}

/** Returns the later file's items in checklist order, then those that only the baseline has. */
export function compareItems(baseline: Pick<Baseline, 'items'>, items: Item[]): ItemComparison[] {
  const baselineItemsById = new Map<string | null, BaselineItem>(baseline.items.map((item) => [item.id, item]));
  const linkedIds = new Set(items.map((item) => item.baselineItemId));
  return [
    ...items.map((item) => compareItem(baselineItemsById.get(item.baselineItemId) ?? null, item, item)),
    ...baseline.items.filter((item) => !linkedIds.has(item.id)).map((item) => compareItem(item, null, item)),
  ];
}

/** Changes of condition come before readings, which differ at every handover. */
export function selectDifferences(comparisons: ItemComparison[]): ItemComparison[] {
  const differences = comparisons.filter((comparison) => comparison.isDifferent);
  return [
    ...differences.filter(({ before, after }) => hasOtherCondition(before, after)),
    ...differences.filter(({ before, after }) => !hasOtherCondition(before, after)),
  ];
}
