import { z } from 'zod';

import { roleSchema } from './details';
import { MAX_TEXT_LENGTHS } from './limits';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';
import type { AcknowledgementOutcome } from './types';

export const OUTCOMES = [
  'agrees',
  'agrees_with_remarks',
  'declines_to_sign',
  'absent',
] as const satisfies AcknowledgementOutcome[];

/** What a party states, before any signature. */
export const statementSchema = z
  .object({
    name: createRequiredTextSchema(MAX_TEXT_LENGTHS.personName),
    role: roleSchema,
    outcome: z.enum(OUTCOMES, 'acknowledgement.form.outcomeRequired'),
    remarks: createOptionalTextSchema(MAX_TEXT_LENGTHS.remarks),
  })
  .refine(({ outcome, remarks }) => outcome !== 'agrees_with_remarks' || remarks !== null, {
    path: ['remarks'],
    error: 'acknowledgement.form.remarksRequired',
  })
  .refine(({ outcome, remarks }) => outcome !== 'agrees' || remarks === null, {
    path: ['remarks'],
    error: 'acknowledgement.form.remarksUnexpected',
  });

export type StatementInput = z.input<typeof statementSchema>;
export type Statement = z.output<typeof statementSchema>;

export function requiresSignature(outcome: AcknowledgementOutcome): boolean {
  return outcome === 'agrees' || outcome === 'agrees_with_remarks';
}
