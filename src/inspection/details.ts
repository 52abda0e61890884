import { z } from 'zod';

import { LANGUAGES } from '@/lang';

import { MAX_PARTY_COUNT, MAX_TEXT_LENGTHS } from './limits';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';
import type { FileType, PartyRole } from './types';

/** The two sides of the handover come first. */
export const ROLES_BY_TYPE = {
  home: ['tenant', 'landlord', 'agent', 'witness'],
  vehicle: ['renter', 'lender', 'agent', 'witness'],
} as const satisfies Record<FileType, PartyRole[]>;

export const roleSchema = z.enum([...ROLES_BY_TYPE.home, ...ROLES_BY_TYPE.vehicle], 'record.roleRequired');

export const titleSchema = z.object({ title: createRequiredTextSchema(MAX_TEXT_LENGTHS.title) });

const noteSchema = createOptionalTextSchema(MAX_TEXT_LENGTHS.fileNote);

export const newFileSchema = titleSchema.extend({ note: noteSchema });

/** A party without a name is left out. */
export const detailsSchema = z.object({
  assetDescription: createOptionalTextSchema(MAX_TEXT_LENGTHS.assetDescription),
  note: noteSchema,
  parties: z
    .array(z.object({ name: createOptionalTextSchema(MAX_TEXT_LENGTHS.personName), role: roleSchema }))
    .max(MAX_PARTY_COUNT)
    .transform((parties) => parties.flatMap(({ name, role }) => (name ? [{ name, role }] : []))),
  language: z.enum(LANGUAGES),
});

export type DetailsInput = z.input<typeof detailsSchema>;
export type Details = z.output<typeof detailsSchema>;

/** Returns the first role that no party has yet. Any further party is a witness. */
export function suggestRole(type: FileType, parties: { role: PartyRole }[]): PartyRole {
  return ROLES_BY_TYPE[type].find((role) => !parties.some((party) => party.role === role)) ?? 'witness';
}
