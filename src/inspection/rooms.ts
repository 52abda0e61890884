import { z } from 'zod';

import { i18n } from '@/lang';

import { MAX_TEXT_LENGTHS } from './limits';
import { findUnusedName, isNameTaken } from './names';
import type { RoomKind } from './templates';
import { createRequiredTextSchema } from './text';

/** Items are grouped by their zone's name, so two rooms of one name would merge. */
export function createRoomSchema(takenNames: string[]) {
  return z.object({
    name: createRequiredTextSchema(MAX_TEXT_LENGTHS.zone).refine(
      (name) => !isNameTaken(name, takenNames),
      'checklist.rooms.nameTaken',
    ),
  });
}

/** Returns "Cellar" for the first room of a kind, and "Bedroom 3" for a further one. */
export function suggestRoomName(kind: RoomKind, takenNames: string[]): string {
  const name = i18n.t(`templates.rooms.${kind}`);
  const formatName = (number: number) => i18n.t('checklist.rooms.numberedName', { name, number });
  if (!isNameTaken(name, takenNames) && !isNameTaken(formatName(1), takenNames)) return name;
  return findUnusedName(formatName, [...takenNames, formatName(1)]);
}
