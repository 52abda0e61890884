import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
// Only the shape is checked here. The server decides the rest, such as which international addresses are valid.
const EMAIL_PATTERN = /^[^@]+@[^@.]+(\.[^@.]+)+$/;

/** Keyboards add spaces and capitals, and a pasted address can carry invisible characters. */
function normalizeEmail(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cf}]/gu, '').toLowerCase();
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine((email) => email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email), 'errors.invalid_email');
