/** Each edited file holds every sealed byte, but some other program would show a reader different content. */

import { expect, test } from './fixtures';
import {
  buildZip64Records,
  CENTRAL_FIELD_OFFSETS,
  DESCRIPTOR_FIELD_OFFSETS,
  editHeaders,
  END_FIELD_OFFSETS,
  LOCAL_FIELD_OFFSETS,
  renameBehindUnicodePath,
  replaceLastDescriptor,
  splitArchive,
} from './zipEdits';

const UNREADABLE = 'File cannot be read';

test('an archive that is named like a PDF is checked as a PDF', async ({ verifyPage, evidence }) => {
  await verifyPage.chooseFile('report.pdf', evidence.archive);

  await expect(verifyPage.verdict).toHaveText('PDF not recognised');
});

test('an archive that is named like a web page is refused', async ({ verifyPage, evidence }) => {
  await verifyPage.chooseFile('report.html', evidence.archive);

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('a ZIP64 archive is valid', async ({ verifyPage, evidence }) => {
  const { entries, directory, end } = splitArchive(evidence.archive);
  const { record, locator } = buildZip64Records(evidence.archive);
  end.writeUInt32LE(0xffffffff, END_FIELD_OFFSETS.directoryOffset);

  await verifyPage.chooseFile('evidence.zip', Buffer.concat([entries, directory, record, locator, end]));

  await expect(verifyPage.verdict).toHaveText('Valid archive');
});

test('a second archive behind the ZIP64 record is refused', async ({ verifyPage, evidence, otherEvidence }) => {
  const { entries, directory } = splitArchive(evidence.archive);
  const { record, locator } = buildZip64Records(evidence.archive);
  const other = splitArchive(otherEvidence.archive);
  const parts = [entries, directory, record, other.entries, other.directory, locator, other.end];

  await verifyPage.chooseFile('evidence.zip', Buffer.concat(parts));

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('an end record that contradicts the ZIP64 record is refused', async ({ verifyPage, evidence }) => {
  const { entries, directory, end } = splitArchive(evidence.archive);
  const { record, locator } = buildZip64Records(evidence.archive);
  end.writeUInt32LE(100, END_FIELD_OFFSETS.directoryOffset);

  await verifyPage.chooseFile('evidence.zip', Buffer.concat([entries, directory, record, locator, end]));

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('bytes after the end record are refused', async ({ verifyPage, evidence }) => {
  await verifyPage.chooseFile('evidence.zip', Buffer.concat([evidence.archive, Buffer.from('%%EOF')]));

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('an entry count that omits the last photo is refused', async ({ verifyPage, evidence }) => {
  const { entries, directory, end } = splitArchive(evidence.archive);
  for (const offset of [END_FIELD_OFFSETS.diskEntryCount, END_FIELD_OFFSETS.entryCount]) {
    end.writeUInt16LE(end.readUInt16LE(offset) - 1, offset);
  }

  await verifyPage.chooseFile('evidence.zip', Buffer.concat([entries, directory, end]));

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('an entry with two names is refused', async ({ verifyPage, evidence }) => {
  await verifyPage.chooseFile('evidence.zip', renameBehindUnicodePath(evidence.archive, 'README.txt', 'report.pdf'));

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('an entry whose local size differs from the directory is refused', async ({ verifyPage, unpackedArchive }) => {
  const archive = editHeaders(unpackedArchive.packEntries(), 'README.txt', (_central, local) =>
    local.writeUInt32LE(0, LOCAL_FIELD_OFFSETS.storedSize),
  );

  await verifyPage.chooseFile('evidence.zip', archive);

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('a data descriptor whose size differs from the directory is refused', async ({ verifyPage, evidence }) => {
  const archive = replaceLastDescriptor(evidence.archive, (descriptor) => {
    descriptor.writeUInt32LE(1000, DESCRIPTOR_FIELD_OFFSETS.size);
    return descriptor;
  });

  await verifyPage.chooseFile('evidence.zip', archive);

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('the start of a local header behind a data descriptor is refused', async ({ verifyPage, evidence }) => {
  const archive = replaceLastDescriptor(evidence.archive, (descriptor) =>
    Buffer.concat([descriptor, Buffer.from('PK\x03\x04')]),
  );

  await verifyPage.chooseFile('evidence.zip', archive);

  await expect(verifyPage.verdict).toHaveText(UNREADABLE);
});

test('a compressed report whose declared size would truncate it is named', async ({ verifyPage, unpackedArchive }) => {
  const archive = editHeaders(unpackedArchive.packEntries(), 'report.pdf', (central, local) => {
    central.writeUInt32LE(1000, CENTRAL_FIELD_OFFSETS.size);
    local.writeUInt32LE(1000, LOCAL_FIELD_OFFSETS.size);
  });

  await verifyPage.chooseFile('evidence.zip', archive);

  await expect(verifyPage.problems).toHaveText(['report.pdf is not the report that Handseal made for this seal.']);
});

test('a README.txt that holds a ZIP header is named', async ({ verifyPage, unpackedArchive }) => {
  unpackedArchive.writeEntry('README.txt', 'PK\x03\x04');

  await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

  await expect(verifyPage.problems).toHaveText(['README.txt was replaced: it is not a short text file.']);
});

test('a directory entry with content is named', async ({ verifyPage, unpackedArchive }) => {
  unpackedArchive.writeEntry('hidden_', 'content');
  const archive = unpackedArchive.packEntries().toString('latin1').replaceAll('hidden_', 'photos/');

  await verifyPage.chooseFile('evidence.zip', Buffer.from(archive, 'latin1'));

  await expect(verifyPage.problems).toHaveText(['photos/ was added and is not part of the seal.']);
});
