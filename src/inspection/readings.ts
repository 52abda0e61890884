import { i18n } from '@/lang';
import { formatDecimal } from '@/lang/format';

import { isTemplateKey, type TemplateKey } from './templates';
import type { Reading } from './types';

export interface ReadingSpecification {
  kind: 'meter' | 'count' | 'odometer' | 'level';
  /** Language-neutral, with the default first. A count has the empty unit. */
  units: [string, ...string[]];
  maxValue?: number;
}

export type ParsedReading =
  | { status: 'empty' | 'invalid' }
  /** `value` is a plain decimal string without leading zeros. */
  | { status: 'valid'; value: string }
  /** The separator may be a decimal point or a thousands separator. `values` has both meanings, in that order. */
  | { status: 'ambiguous'; values: string[] };

const SPECIFICATIONS: Partial<Record<TemplateKey, ReadingSpecification>> = {
  'meter.electricity': { kind: 'meter', units: ['kWh'] },
  'meter.water': { kind: 'meter', units: ['m³'] },
  'meter.gas': { kind: 'meter', units: ['m³'] },
  'meter.heating': { kind: 'meter', units: ['kWh', 'MWh'] },
  'handover.keys': { kind: 'count', units: [''], maxValue: 999 },
  'dashboard.odometer': { kind: 'odometer', units: ['km', 'mi'] },
  'dashboard.fuel': { kind: 'level', units: ['%'], maxValue: 100 },
};

export const MAX_READING_LENGTH = 20;

const DIGIT_PATTERN = /\p{Nd}/u;
// One separator throughout. Inner groups of two digits are the Indian convention.
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([ .,])(?:\d{2,3}\1)*\d{3}$/;

/** Returns null for an item that takes no reading. */
export function getReadingSpecification(templateKey: string | null): ReadingSpecification | null {
  return (isTemplateKey(templateKey) && SPECIFICATIONS[templateKey]) || null;
}

/** Unicode assigns each script's digits to ten consecutive code points, from zero to nine. */
function convertDigitToAscii(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return String(offset % 10);
}

function normalizeCharacters(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, convertDigitToAscii)
    .replace(/[٫．]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

function parseInteger(text: string): string | null {
  if (!/^\d+$/.test(text) && !GROUPED_INTEGER_PATTERN.test(text)) return null;
  return text.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}

/** Reads the last point or comma as the decimal separator. */
function parseFraction(text: string): string | null {
  const [, integerText = '', separator, fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!separator || integerText.includes(separator)) return null;
  const integer = parseInteger(integerText || (fraction ? '0' : ''));
  return integer && fraction ? `${integer}.${fraction}` : integer;
}

function isAllowedValue(value: string, specification?: ReadingSpecification): boolean {
  if (value.length > MAX_READING_LENGTH || Number(value) > (specification?.maxValue ?? Infinity)) return false;
  return specification?.kind !== 'count' || !value.includes('.');
}

/** Parses a typed number in any locale's notation. It keeps trailing zeros, which show a meter's precision. */
export function parseReading(text: string, specification?: ReadingSpecification): ParsedReading {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return { status: 'empty' };
  const isFractionOnly = /^0[.,]/.test(normalizedText);
  const values = [parseFraction(normalizedText), isFractionOnly ? null : parseInteger(normalizedText)]
    .filter((value) => value !== null)
    .filter((value) => isAllowedValue(value, specification));
  if (values.length > 1) return { status: 'ambiguous', values };
  return values[0] ? { status: 'valid', value: values[0] } : { status: 'invalid' };
}

/** Returns "4821.6 kWh" with the language's decimal separator, or null if there is no value. */
export function formatReading(reading: Pick<Reading, 'value' | 'unit'> | null): string | null {
  if (!reading?.value) return null;
  const value = formatDecimal(reading.value);
  return reading.unit ? i18n.t('capture.reading.valueWithUnit', { value, unit: reading.unit }) : value;
}

/** Returns `minuend` − `subtrahend`. All three are plain decimal strings, and no digit is rounded. */
export function subtractReadings(minuend: string, subtrahend: string): string {
  const scale = Math.max(...[minuend, subtrahend].map((value) => value.split('.')[1]?.length ?? 0));
  function scaleToInteger(value: string): bigint {
    const [integer = '', fraction = ''] = value.split('.');
    return BigInt(integer + fraction.padEnd(scale, '0'));
  }
  const difference = String(scaleToInteger(minuend) - scaleToInteger(subtrahend));
  if (scale === 0) return difference;
  const digits = difference.replace('-', '').padStart(scale + 1, '0');
  return `${difference.startsWith('-') ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}
