import { z } from 'zod';

import { formatDecimal } from '@/lang/format';

import { MAX_TEXT_LENGTHS } from './limits';
import { getReadingSpecification, parseReading, type ParsedReading, type ReadingSpecification } from './readings';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';
import type { Item } from './types';

export const AMBIGUOUS_READING_ERROR = 'capture.reading.ambiguous';

const readingEntrySchema = z.object({
  text: z.string(),
  /** The value that `text` is known to mean, because it was stored or chosen. */
  confirmedValue: z.string().nullable(),
});

type ReadingEntry = z.infer<typeof readingEntrySchema>;

export function buildReadingEntry(value: string | null): ReadingEntry {
  return { text: formatDecimal(value ?? ''), confirmedValue: value };
}

/** The decimal separator of a confirmed value stays one while the user corrects its digits. */
export function editReadingEntry(entry: ReadingEntry, text: string, specification: ReadingSpecification): ReadingEntry {
  const reading = parseReading(text, specification);
  const value = reading.status === 'ambiguous' ? reading.values[0] : reading.status === 'valid' && reading.value;
  const keepsSeparator = value && entry.confirmedValue?.includes('.') && formatDecimal(value) === text;
  return { text, confirmedValue: keepsSeparator ? value : null };
}

function resolveEntry({ text, confirmedValue }: ReadingEntry, specification: ReadingSpecification): ParsedReading {
  return confirmedValue === null ? parseReading(text, specification) : { status: 'valid', value: confirmedValue };
}

/** Turns the form's values into an item's fields. The error messages are translation keys. */
export function createItemDetailsSchema(specification: ReadingSpecification | null) {
  return z
    .object({
      label: createRequiredTextSchema(MAX_TEXT_LENGTHS.label),
      condition: z.enum(['good', 'worn', 'damaged']).nullable(),
      note: createOptionalTextSchema(MAX_TEXT_LENGTHS.itemNote),
      unit: z.string(),
      serialNumber: createOptionalTextSchema(MAX_TEXT_LENGTHS.serialNumber),
      entry: readingEntrySchema.transform((entry, context) => {
        if (!specification) return entry.confirmedValue;
        const reading = resolveEntry(entry, specification);
        if (reading.status === 'valid') return reading.value;
        if (reading.status === 'ambiguous') context.addIssue(AMBIGUOUS_READING_ERROR);
        if (reading.status === 'invalid') context.addIssue(`capture.reading.errors.${specification.kind}`);
        return null;
      }),
    })
    .transform(({ entry: value, unit, serialNumber, ...fields }) => ({
      ...fields,
      reading: value === null && serialNumber === null ? null : { value, unit, serialNumber },
    }));
}

export type ItemDetailsValues = z.input<ReturnType<typeof createItemDetailsSchema>>;
export type ItemDetails = z.output<ReturnType<typeof createItemDetailsSchema>>;

/** `baselineUnit` is the default unit, so that the two readings can be compared. */
export function getItemDetailsValues(item: Item, baselineUnit?: string): ItemDetailsValues {
  return {
    label: item.label,
    condition: item.condition,
    note: item.note ?? '',
    unit: item.reading?.unit ?? baselineUnit ?? getReadingSpecification(item.templateKey)?.units[0] ?? '',
    serialNumber: item.reading?.serialNumber ?? '',
    entry: buildReadingEntry(item.reading?.value ?? null),
  };
}
