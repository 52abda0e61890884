import { z } from 'zod';

// Control characters other than tab and line feed, and the half of an emoji that a length limit can leave behind.
const UNSTORABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}]/gu;

export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trim();
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => [...text].length <= maxLength, 'errors.textTooLong');
}

/** The schemas' error messages are translation keys. */
export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'errors.textRequired');
}

export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength).transform((text) => text || null);
}
