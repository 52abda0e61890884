import { i18n } from '@/lang';

import type { NewFile, NewItem } from './checklist';
import { MAX_TEXT_LENGTHS } from './limits';
import { truncateText } from './text';
import type { Baseline, FileContext, FileFields, InspectionFile, Item, Photo, Seal } from './types';

export const NEXT_CONTEXTS: Record<FileContext, FileContext> = {
  move_in: 'move_out',
  move_out: 'move_in',
  pick_up: 'return',
  return: 'pick_up',
};

export interface SealedFile extends FileFields {
  items: Item[];
  seal: Pick<Seal, 'id' | 'manifestHash' | 'serverTimestamp'> | null;
  photos: Pick<Photo, 'id' | 'itemId' | 'sha256'>[];
}

/** Location is the user's choice for each file. */
export type LinkedFile = Omit<NewFile, 'locationEnabled'>;

/** A later finding keeps the context of its baseline, whereas a follow-up file has the next one. */
export function isLaterFinding({ context, baseline }: Pick<InspectionFile, 'context' | 'baseline'>): boolean {
  return baseline?.context === context;
}

/** Equals the copy that the server makes from the sealed manifest, with each item's photos in the order of capture. */
export function buildBaseline({ id: fileId, title, context, seal, items, photos }: SealedFile): Baseline {
  if (!seal) throw new Error(`File ${fileId} has no seal.`);
  return {
    fileId,
    title,
    context,
    sealId: seal.id,
    manifestHash: seal.manifestHash,
    serverTimestamp: seal.serverTimestamp,
    items: items.map(({ order, isExtra, templateKey, baselineItemId, ...entries }) => ({
      ...entries,
      photos: photos.filter((photo) => photo.itemId === entries.id).map(({ id, sha256 }) => ({ id, sha256 })),
    })),
  };
}

/** Shortens `title` as far as `suffix` needs. */
function appendToTitle(title: string, suffix: string): string {
  const separatedSuffix = ` · ${suffix}`;
  return truncateText(title, MAX_TEXT_LENGTHS.title - [...separatedSuffix].length) + separatedSuffix;
}

/** Returns null unless `title` contains `phrase` as whole words, in any case. A lowercase match stays lowercase. */
function replacePhrase(title: string, phrase: string, replacement: string): string | null {
  const words = title.split(' ');
  const wordCount = phrase.split(' ').length;
  const getPhraseAt = (index: number) => words.slice(index, index + wordCount).join(' ');
  const matchIndex = words.findIndex((_, index) => getPhraseAt(index).toLowerCase() === phrase.toLowerCase());
  if (matchIndex < 0) return null;
  const isLowercase = getPhraseAt(matchIndex) === phrase.toLowerCase();
  words.splice(matchIndex, wordCount, isLowercase ? replacement.toLowerCase() : replacement);
  return truncateText(words.join(' '), MAX_TEXT_LENGTHS.title);
}

/** "Flat 3B move-in" gives "Flat 3B move-out". A title that does not name its context gets the next one appended. */
function buildFollowUpTitle({ title, context }: SealedFile): string {
  const nextContext = NEXT_CONTEXTS[context];
  const nextName = i18n.t(`templates.contexts.${nextContext}`);
  return (
    replacePhrase(title, i18n.t(`newFile.defaultTitles.${context}`), i18n.t(`newFile.defaultTitles.${nextContext}`)) ??
    replacePhrase(title, i18n.t(`templates.contexts.${context}`), nextName) ??
    appendToTitle(title, nextName)
  );
}

function copyItem({ id, zone, label, order, isExtra, templateKey, reading }: Item): NewItem {
  return {
    zone,
    label,
    order,
    isExtra,
    templateKey,
    reading: reading && { ...reading, value: null },
    baselineItemId: id,
  };
}

function copyDetails(sealedFile: SealedFile) {
  const { type, note, assetDescription, parties, language } = sealedFile;
  return { type, note, assetDescription, parties, language, baseline: buildBaseline(sealedFile) };
}

/** Builds the next handover's file: the same checklist, with nothing recorded yet. */
export function buildFollowUpFile(sealedFile: SealedFile): LinkedFile {
  return {
    ...copyDetails(sealedFile),
    context: NEXT_CONTEXTS[sealedFile.context],
    title: buildFollowUpTitle(sealedFile),
    items: sealedFile.items.map(copyItem),
  };
}

/** Builds the file for damage that was noticed after sealing. It starts with one extra item. */
export function buildLaterFindingFile(sealedFile: SealedFile): LinkedFile {
  const label = i18n.t('record.laterFinding.label');
  return {
    ...copyDetails(sealedFile),
    context: sealedFile.context,
    // The label comes first, because cards and headers cut off the end of a long title.
    title: truncateText(`${label} · ${sealedFile.title}`, MAX_TEXT_LENGTHS.title),
    items: [{ zone: i18n.t('record.laterFinding.zone'), label, isExtra: true }],
  };
}
