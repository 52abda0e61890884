/**
 * Reads a ZIP file in slices, so that an archive larger than memory can be checked.
 *
 * ZIP stores names, sizes and offsets more than once, and programs differ in which copy they use. A file whose copies
 * disagree is refused, because the reader's own program could extract other entries than those that were checked.
 */

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_END_LENGTH = 56;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_COUNT_MARKER = 0xffff;
const ZIP64_FIELD_ID = 0x0001;
const UNICODE_PATH_FIELD_ID = 0x7075;
const CENTRAL_SIGNATURE = 0x02014b50;
const CENTRAL_LENGTH = 46;
const LOCAL_SIGNATURE = 0x04034b50;
const LOCAL_LENGTH = 30;
const DATA_DESCRIPTOR_FLAG = 0x08;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
const MAX_DATA_DESCRIPTOR_LENGTH = 24;
const MAX_DIRECTORY_LENGTH = 1_000_000;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

class MalformedZipError extends Error {}

/**
 * @typedef {{ name: string, method: number, size: number, storedSize: number, offset: number }} EntryHeader
 * @typedef {EntryHeader & { data: Blob }} ZipEntry
 */

/**
 * @param {Blob} file
 * @param {number} offset
 * @param {number} length
 */
async function readView(file, offset, length) {
  return new DataView(await file.slice(offset, offset + length).arrayBuffer());
}

/**
 * @param {DataView} view
 * @param {number} offset
 */
function readUint64(view, offset) {
  return Number(view.getBigUint64(offset, true));
}

/**
 * @param {DataView} view
 * @param {number} offset
 * @param {number} length
 */
function decodeText(view, offset, length) {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(
    new Uint8Array(view.buffer, view.byteOffset + offset, length),
  );
}

/**
 * The end record must be the file's last bytes: a comment after it could hold a second one.
 * @param {Blob} file
 */
async function locateDirectory(file) {
  const endOffset = file.size - END_LENGTH;
  const endRecord = await readView(file, endOffset, END_LENGTH);
  if (endRecord.getUint32(0, true) !== END_SIGNATURE) throw new MalformedZipError('the end record is not last');
  const directory = {
    diskEntryCount: endRecord.getUint16(8, true),
    entryCount: endRecord.getUint16(10, true),
    length: endRecord.getUint32(12, true),
    offset: endRecord.getUint32(16, true),
    endOffset,
  };
  const locator = await readView(file, endOffset - ZIP64_LOCATOR_LENGTH, ZIP64_LOCATOR_LENGTH);
  if (locator.getUint32(0, true) !== ZIP64_LOCATOR_SIGNATURE) return directory;

  const zip64EndOffset = endOffset - ZIP64_LOCATOR_LENGTH - ZIP64_END_LENGTH;
  const zip64Record = await readView(file, zip64EndOffset, ZIP64_END_LENGTH);
  const zip64Directory = {
    diskEntryCount: readUint64(zip64Record, 24),
    entryCount: readUint64(zip64Record, 32),
    length: readUint64(zip64Record, 40),
    offset: readUint64(zip64Record, 48),
    endOffset: zip64EndOffset,
  };
  const isConsistent =
    zip64Record.getUint32(0, true) === ZIP64_END_SIGNATURE &&
    readUint64(locator, 8) === zip64EndOffset &&
    [ZIP64_COUNT_MARKER, zip64Directory.diskEntryCount].includes(directory.diskEntryCount) &&
    [ZIP64_COUNT_MARKER, zip64Directory.entryCount].includes(directory.entryCount) &&
    [ZIP64_MARKER, zip64Directory.length].includes(directory.length) &&
    [ZIP64_MARKER, zip64Directory.offset].includes(directory.offset);
  if (!isConsistent) throw new MalformedZipError('the ZIP64 end record differs from the end record');
  return zip64Directory;
}

/**
 * @param {EntryHeader} header Updated with its 64-bit sizes and offset.
 * @param {DataView} fields
 */
function applyExtraFields(header, fields) {
  for (let offset = 0; offset < fields.byteLength; offset += 4 + fields.getUint16(offset + 2, true)) {
    const fieldId = fields.getUint16(offset, true);
    if (fieldId === UNICODE_PATH_FIELD_ID) {
      const unicodeName = decodeText(fields, offset + 9, fields.getUint16(offset + 2, true) - 5);
      if (unicodeName !== header.name) throw new MalformedZipError(`${header.name} is also named ${unicodeName}`);
    } else if (fieldId === ZIP64_FIELD_ID) {
      const keys = /** @type {const} */ (['size', 'storedSize', 'offset']).filter(
        (key) => header[key] === ZIP64_MARKER,
      );
      keys.forEach((key, index) => (header[key] = readUint64(fields, offset + 4 + 8 * index)));
    }
  }
}

/** @param {DataView} directory */
function parseDirectory(directory) {
  const records = [];
  for (let offset = 0; offset < directory.byteLength;) {
    if (directory.getUint32(offset, true) !== CENTRAL_SIGNATURE) {
      throw new MalformedZipError(`no directory record at offset=${offset}`);
    }
    const nameLength = directory.getUint16(offset + 28, true);
    const extraLength = directory.getUint16(offset + 30, true);
    const commentLength = directory.getUint16(offset + 32, true);
    const record = {
      name: decodeText(directory, offset + CENTRAL_LENGTH, nameLength),
      method: directory.getUint16(offset + 10, true),
      storedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      offset: directory.getUint32(offset + 42, true),
    };
    applyExtraFields(record, new DataView(directory.buffer, offset + CENTRAL_LENGTH + nameLength, extraLength));
    records.push(record);
    offset += CENTRAL_LENGTH + nameLength + extraLength + commentLength;
  }
  return records;
}

/**
 * @param {Blob} file
 * @param {number} offset
 */
async function readLocalHeader(file, offset) {
  const view = await readView(file, offset, LOCAL_LENGTH);
  if (view.getUint32(0, true) !== LOCAL_SIGNATURE) throw new MalformedZipError(`no local header at offset=${offset}`);
  const nameLength = view.getUint16(26, true);
  const extraLength = view.getUint16(28, true);
  const nameAndFields = await readView(file, offset + LOCAL_LENGTH, nameLength + extraLength);
  const header = {
    name: decodeText(nameAndFields, 0, nameLength),
    method: view.getUint16(8, true),
    storedSize: view.getUint32(18, true),
    size: view.getUint32(22, true),
    offset,
    hasDataDescriptor: (view.getUint16(6, true) & DATA_DESCRIPTOR_FLAG) !== 0,
    dataOffset: offset + LOCAL_LENGTH + nameLength + extraLength,
  };
  applyExtraFields(header, new DataView(nameAndFields.buffer, nameLength));
  return header;
}

/**
 * A data descriptor is an optional signature, a checksum, and both sizes in 4 or 8 bytes each.
 * @param {DataView} descriptor
 * @param {EntryHeader} record
 */
function checkDataDescriptor(descriptor, record) {
  const offset = descriptor.getUint32(0, true) === DATA_DESCRIPTOR_SIGNATURE ? 8 : 4;
  const fieldLength = (descriptor.byteLength - offset) / 2;
  const [storedSize, size] = [offset, offset + fieldLength].map((fieldOffset) =>
    fieldLength === 8 ? readUint64(descriptor, fieldOffset) : descriptor.getUint32(fieldOffset, true),
  );
  if (![4, 8].includes(fieldLength) || storedSize !== record.storedSize || size !== record.size) {
    throw new MalformedZipError(`the data descriptor of ${record.name} differs from the directory`);
  }
}

/**
 * @param {Blob} file
 * @param {EntryHeader} record
 * @param {number} nextOffset Where the next entry, or the directory, starts.
 * @returns {Promise<ZipEntry>}
 */
async function locateData(file, record, nextOffset) {
  const { name, method, size, storedSize, hasDataDescriptor, dataOffset } = await readLocalHeader(file, record.offset);
  const gapLength = nextOffset - dataOffset - record.storedSize;
  // A header that is followed by a data descriptor may leave its sizes at 0.
  const unknownSizes = hasDataDescriptor ? [0] : [];
  const isConsistent =
    name === record.name &&
    method === record.method &&
    [record.size, ...unknownSizes].includes(size) &&
    [record.storedSize, ...unknownSizes].includes(storedSize) &&
    (method !== METHOD_STORED || record.size === record.storedSize) &&
    gapLength >= 0 &&
    gapLength <= (hasDataDescriptor ? MAX_DATA_DESCRIPTOR_LENGTH : 0);
  if (!isConsistent) throw new MalformedZipError(`the local header of ${record.name} differs from the directory`);
  if (hasDataDescriptor) checkDataDescriptor(await readView(file, nextOffset - gapLength, gapLength), record);
  return { ...record, data: file.slice(dataOffset, dataOffset + record.storedSize) };
}

/**
 * @param {Blob} file
 * @returns {Promise<ZipEntry[]>} Every entry, duplicates included.
 */
export async function listZipEntries(file) {
  try {
    const { diskEntryCount, entryCount, offset, length, endOffset } = await locateDirectory(file);
    if (length > MAX_DIRECTORY_LENGTH || offset + length !== endOffset) {
      throw new MalformedZipError(`invalid directory: offset=${offset}, length=${length}`);
    }
    const records = parseDirectory(await readView(file, offset, length)).sort((a, b) => a.offset - b.offset);
    if (records.length !== entryCount || records.length !== diskEntryCount) {
      throw new MalformedZipError(`the directory has ${records.length} records, expected entryCount=${entryCount}`);
    }
    if (records[0]?.offset !== 0) throw new MalformedZipError('no entry starts at offset=0');
    return await Promise.all(
      records.map((record, index) => locateData(file, record, records[index + 1]?.offset ?? offset)),
    );
  } catch (cause) {
    // A DataView throws a RangeError for any offset outside its slice.
    throw cause instanceof RangeError ? new MalformedZipError('an offset is out of range', { cause }) : cause;
  }
}

/**
 * @param {ZipEntry} entry
 * @param {number} maxSize
 * @returns {Promise<Blob | null>} Null if the content is larger than maxSize or does not decompress to its declared size.
 */
export async function readZipEntry(entry, maxSize) {
  if (entry.size > maxSize) return null;
  if (entry.method === METHOD_STORED) return entry.data;
  if (entry.method !== METHOD_DEFLATED) return null;

  let size = 0;
  const sizeLimiter = new TransformStream({
    transform(chunk, controller) {
      size += chunk.length;
      if (size > entry.size) throw new RangeError(`${entry.name} exceeds its declared size=${entry.size}`);
      controller.enqueue(chunk);
    },
  });
  const stream = entry.data.stream().pipeThrough(new DecompressionStream('deflate-raw')).pipeThrough(sizeLimiter);
  const content = await new Response(stream).blob().catch(() => null);
  return content?.size === entry.size ? content : null;
}
