/** Reads a ZIP file in slices, so that an archive larger than memory can be checked. */

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_LENGTH = 56;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 0x0001;
const UNICODE_PATH_FIELD_ID = 0x7075;
const CENTRAL_SIGNATURE = 0x02014b50;
const CENTRAL_LENGTH = 46;
const LOCAL_SIGNATURE = 0x04034b50;
const LOCAL_LENGTH = 30;
const MAX_DATA_DESCRIPTOR_LENGTH = 24;
const MAX_DIRECTORY_LENGTH = 1_000_000;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

export class MalformedZipError extends Error {}

/**
 * @typedef {{ name: string, method: number, size: number, storedSize: number, offset: number }} DirectoryRecord
 * @typedef {DirectoryRecord & { data: Blob }} ZipEntry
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
 * @param {number} length
 */
function decodeText(view, offset, length) {
  return new TextDecoder().decode(new Uint8Array(view.buffer, view.byteOffset + offset, length));
}

/** @param {Blob} file */
async function locateDirectory(file) {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR_LENGTH + END_LENGTH + MAX_COMMENT_LENGTH);
  const tail = await readView(file, file.size - tailLength, tailLength);
  let endOffset = tailLength - END_LENGTH;
  while (tail.getUint32(endOffset, true) !== END_SIGNATURE) endOffset -= 1;

  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    const end = file.size - tailLength + endOffset;
    return { length: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true), end };
  }
  const end = Number(tail.getBigUint64(locatorOffset + 8, true));
  const record = await readView(file, end, ZIP64_END_LENGTH);
  return { length: Number(record.getBigUint64(40, true)), offset: Number(record.getBigUint64(48, true)), end };
}

/**
 * @param {DirectoryRecord} record Updated with its 64-bit sizes and offset.
 * @param {DataView} fields
 */
function applyExtraFields(record, fields) {
  for (let offset = 0; offset < fields.byteLength; offset += 4 + fields.getUint16(offset + 2, true)) {
    const fieldId = fields.getUint16(offset, true);
    if (fieldId === UNICODE_PATH_FIELD_ID) {
      // Other programs extract the entry under this name, so it is the one to check.
      record.name = decodeText(fields, offset + 9, fields.getUint16(offset + 2, true) - 5);
    } else if (fieldId === ZIP64_FIELD_ID) {
      const keys = /** @type {const} */ (['size', 'storedSize', 'offset']).filter(
        (key) => record[key] === ZIP64_MARKER,
      );
      keys.forEach((key, index) => (record[key] = Number(fields.getBigUint64(offset + 4 + 8 * index, true))));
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
 * @param {DirectoryRecord} record
 * @param {number} nextOffset Where the next entry, or the directory, starts.
 * @returns {Promise<ZipEntry>}
 */
async function locateData(file, record, nextOffset) {
  const header = await readView(file, record.offset, LOCAL_LENGTH);
  const nameOffset = record.offset + LOCAL_LENGTH;
  const nameEnd = nameOffset + header.getUint16(26, true);
  const dataOffset = nameEnd + header.getUint16(28, true);
  const gapLength = nextOffset - dataOffset - record.storedSize;
  // A program that reads the local headers must find the same entries as one that reads the directory.
  const isConsistent =
    header.getUint32(0, true) === LOCAL_SIGNATURE &&
    header.getUint16(8, true) === record.method &&
    (await file.slice(nameOffset, nameEnd).text()) === record.name &&
    (record.method !== METHOD_STORED || record.size === record.storedSize) &&
    gapLength >= 0 &&
    gapLength <= MAX_DATA_DESCRIPTOR_LENGTH;
  if (!isConsistent) throw new MalformedZipError(`the local header of ${record.name} differs from the directory`);
  return { ...record, data: file.slice(dataOffset, dataOffset + record.storedSize) };
}

/**
 * @param {Blob} file
 * @returns {Promise<ZipEntry[]>} Every entry, duplicates included.
 */
export async function listZipEntries(file) {
  try {
    const { offset, length, end } = await locateDirectory(file);
    if (length > MAX_DIRECTORY_LENGTH || offset + length !== end) {
      throw new MalformedZipError(`invalid directory: offset=${offset}, length=${length}`);
    }
    const records = parseDirectory(await readView(file, offset, length)).sort((a, b) => a.offset - b.offset);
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
 * @returns {Promise<Blob | null>} Null if the content is larger than maxSize or cannot be decompressed.
 */
export async function readZipEntry(entry, maxSize) {
  if (entry.method === METHOD_STORED) return entry.data.size <= maxSize ? entry.data : null;
  if (entry.method !== METHOD_DEFLATED) return null;

  let size = 0;
  const sizeLimiter = new TransformStream({
    transform(chunk, controller) {
      size += chunk.length;
      if (size > maxSize) throw new RangeError(`${entry.name} exceeds maxSize=${maxSize}`);
      controller.enqueue(chunk);
    },
  });
  const stream = entry.data.stream().pipeThrough(new DecompressionStream('deflate-raw')).pipeThrough(sizeLimiter);
  return new Response(stream).blob().catch(() => null);
}
