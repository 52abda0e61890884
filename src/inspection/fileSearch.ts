import type { FileListEntry, FileType } from './types';

export interface FileFilter {
  type: FileType | 'all';
  status: 'sealed' | 'unsealed' | 'all';
}

export const EMPTY_FILTER: FileFilter = { type: 'all', status: 'all' };

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** Drops case, accents, spaces and punctuation, so that "ab123" finds the plate "AB-123". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\p{M}\p{P}]/gu, '')
    .replace(/[^a-z0-9]/g, (character) => LETTER_REPLACEMENTS[character] ?? character);
}

export type SearchIndex = { file: FileListEntry; text: string }[];

export function buildSearchIndex(files: FileListEntry[]): SearchIndex {
  return files.map((file) => {
    const fields = [file.title, file.note, file.assetDescription, ...file.parties.map((party) => party.name)];
    return { file, text: fields.map((field) => normalizeSearchText(field ?? '')).join(' ') };
  });
}

export function isFilterActive({ type, status }: FileFilter): boolean {
  return type !== 'all' || status !== 'all';
}

function matchesFilter(file: FileListEntry, { type, status }: FileFilter): boolean {
  const fileStatus = file.status === 'sealed' ? 'sealed' : 'unsealed';
  return (type === 'all' || type === file.type) && (status === 'all' || status === fileStatus);
}

/** Returns the files that pass `filter` and contain every word of `query`, in the order of `index`. */
export function searchFiles(index: SearchIndex, query: string, filter: FileFilter): FileListEntry[] {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return index
    .filter(({ file, text }) => matchesFilter(file, filter) && words.every((word) => text.includes(word)))
    .map(({ file }) => file);
}
