/** Byte-level edits of a ZIP file that has no comment and no ZIP64 records. */

const END_LENGTH = 22;
const CENTRAL_LENGTH = 46;
const LOCAL_LENGTH = 30;
const DESCRIPTOR_LENGTH = 16;

export const END_FIELD_OFFSETS = { diskEntryCount: 8, entryCount: 10, directoryLength: 12, directoryOffset: 16 };
export const CENTRAL_FIELD_OFFSETS = { size: 24, extraLength: 30, localOffset: 42 };
export const LOCAL_FIELD_OFFSETS = { storedSize: 18, size: 22 };
export const DESCRIPTOR_FIELD_OFFSETS = { size: 12 };

/** The parts share no memory with `archive`. */
export function splitArchive(archive: Buffer): { entries: Buffer; directory: Buffer; end: Buffer } {
  const copy = Buffer.from(archive);
  const end = copy.subarray(-END_LENGTH);
  const directoryOffset = end.readUInt32LE(END_FIELD_OFFSETS.directoryOffset);
  return { entries: copy.subarray(0, directoryOffset), directory: copy.subarray(directoryOffset, -END_LENGTH), end };
}

/** Calls `edit` with the fixed-length parts of the entry's directory record and local header. */
export function editHeaders(archive: Buffer, name: string, edit: (central: Buffer, local: Buffer) => void): Buffer {
  const { entries, directory, end } = splitArchive(archive);
  const nameOffset = directory.indexOf(name);
  const central = directory.subarray(nameOffset - CENTRAL_LENGTH, nameOffset);
  const localOffset = central.readUInt32LE(CENTRAL_FIELD_OFFSETS.localOffset);
  edit(central, entries.subarray(localOffset, localOffset + LOCAL_LENGTH));
  return Buffer.concat([entries, directory, end]);
}

/** Replaces the data descriptor of the last entry with what `edit` returns for it. */
export function replaceLastDescriptor(archive: Buffer, edit: (descriptor: Buffer) => Buffer): Buffer {
  const { entries, directory, end } = splitArchive(archive);
  const descriptor = edit(entries.subarray(-DESCRIPTOR_LENGTH));
  const editedEntries = Buffer.concat([entries.subarray(0, -DESCRIPTOR_LENGTH), descriptor]);
  end.writeUInt32LE(editedEntries.length, END_FIELD_OFFSETS.directoryOffset);
  return Buffer.concat([editedEntries, directory, end]);
}

/** Writes `newName`, of the same length, into the directory, and keeps `name` in a Unicode path field. */
export function renameBehindUnicodePath(archive: Buffer, name: string, newName: string): Buffer {
  // The field's id, length and version, and a checksum of 0, which makes ZIP programs ignore the field.
  const field = Buffer.concat([Buffer.from([0x75, 0x70, 5 + name.length, 0, 1, 0, 0, 0, 0]), Buffer.from(name)]);
  const { entries, directory, end } = splitArchive(
    editHeaders(archive, name, (central) => central.writeUInt16LE(field.length, CENTRAL_FIELD_OFFSETS.extraLength)),
  );
  const nameEnd = directory.indexOf(name) + name.length;
  directory.write(newName, nameEnd - name.length);
  end.writeUInt32LE(directory.length + field.length, END_FIELD_OFFSETS.directoryLength);
  return Buffer.concat([entries, directory.subarray(0, nameEnd), field, directory.subarray(nameEnd), end]);
}

/** Returns the ZIP64 end record and locator that belong directly after the directory of `archive`. */
export function buildZip64Records(archive: Buffer): { record: Buffer; locator: Buffer } {
  const { entries, directory, end } = splitArchive(archive);
  const entryCount = end.readUInt16LE(END_FIELD_OFFSETS.entryCount);
  const record = Buffer.alloc(56);
  record.write('PK\x06\x06');
  record.writeUInt32LE(record.length - 12, 4);
  for (const [index, value] of [entryCount, entryCount, directory.length, entries.length].entries()) {
    record.writeUInt32LE(value, 24 + 8 * index);
  }
  const locator = Buffer.alloc(20);
  locator.write('PK\x06\x07');
  locator.writeUInt32LE(entries.length + directory.length, 8);
  locator.writeUInt32LE(1, 16);
  return { record, locator };
}
