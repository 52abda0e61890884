import { createHash, generateKeyPairSync, sign } from 'node:crypto';

import { changeOneByte, expect, readScene, test, TITLE, UnpackedArchive, WALL_PHOTO_PATH } from './fixtures';

const SEAL_CHANGED = 'The seal was changed: its signature does not match.';
const REPORT_CHANGED = 'report.pdf is not the report that Handseal made for this seal.';

test('an untouched archive is valid', async ({ verifyPage, evidence }) => {
  await verifyPage.chooseFile('evidence.zip', evidence.archive);

  await expect(verifyPage.verdict).toHaveText('Valid archive');
  await expect(verifyPage.greenCheck).toBeVisible();
  await verifyPage.expectChecks('Confirmed', 'Confirmed', 'Confirmed');
});

test('an archive that was unpacked and compressed again is valid', async ({ verifyPage, unpackedArchive }) => {
  await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

  await expect(verifyPage.verdict).toHaveText('Valid archive');
});

test('a valid archive shows its entries as text and its originals', async ({ page, verifyPage, evidence }) => {
  await verifyPage.chooseFile('evidence.zip', evidence.archive);

  for (const text of [TITLE, '4821.6 kWh', 'Dark scuff.']) await expect(page.getByText(text)).toBeVisible();
  const photo = page.getByRole('img', { name: 'Living room · Walls' });
  await photo.scrollIntoViewIfNeeded();
  await expect(photo).toHaveJSProperty('naturalWidth', 1200);
});

test('checking an archive fetches only the published keys', async ({ page, api, verifyPage, evidence }) => {
  await page.goto(verifyPage.url, { waitUntil: 'networkidle' });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));

  await verifyPage.chooseFile('evidence.zip', evidence.archive);

  await expect(verifyPage.verdict).toHaveText('Valid archive');
  expect(requests.filter((request) => !request.includes('blob:'))).toEqual([`GET ${api.url}/seal-keys`]);
});

test('one changed byte in a photo names that photo and hides it', async ({ page, verifyPage, evidence }) => {
  const photo = readScene('living-room-wall-scuff');
  const offset = evidence.archive.indexOf(photo) + photo.length - 100;

  await verifyPage.chooseFile('evidence.zip', changeOneByte(evidence.archive, offset));

  await expect(verifyPage.verdict).toHaveText('Invalid archive');
  await expect(verifyPage.problems).toHaveText([`${WALL_PHOTO_PATH} differs from the sealed photo.`]);
  await expect(page.getByRole('img', { name: 'Living room · Walls' })).toHaveCount(0);
});

for (const [name, verdict, problem] of [
  ['manifest.json', 'Invalid archive', 'manifest.json was changed: it does not match the seal.'],
  ['seal.json', 'Invalid seal', SEAL_CHANGED],
  ['seal.sig', 'Invalid seal', SEAL_CHANGED],
  ['report.pdf', 'Invalid archive', REPORT_CHANGED],
  ['report.json', 'Invalid archive', 'report.json was changed: its signature does not match.'],
  ['public-key.pem', 'Invalid archive', 'public-key.pem is not Handseal’s published key.'],
] as const) {
  test(`one changed byte in ${name} is reported`, async ({ verifyPage, unpackedArchive }) => {
    unpackedArchive.writeEntry(name, changeOneByte(unpackedArchive.readEntry(name)));

    await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

    await expect(verifyPage.verdict).toHaveText(verdict);
    await expect(verifyPage.problems).toHaveText([problem]);
  });
}

test('an added entry is named', async ({ verifyPage, unpackedArchive }) => {
  unpackedArchive.writeEntry('photos/003-kitchen.jpg', readScene('kitchen'));

  await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

  await expect(verifyPage.verdict).toHaveText('Invalid archive');
  await expect(verifyPage.problems).toHaveText(['photos/003-kitchen.jpg was added and is not part of the seal.']);
});

for (const name of [WALL_PHOTO_PATH, 'seal.sig', 'report.pdf', 'README.txt']) {
  test(`a removed ${name} is named`, async ({ verifyPage, unpackedArchive }) => {
    unpackedArchive.removeEntry(name);

    await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

    await expect(verifyPage.verdict).toHaveText('Invalid archive');
    await expect(verifyPage.problems).toHaveText([`${name} is missing.`]);
  });
}

test('a duplicated entry is named', async ({ verifyPage, unpackedArchive }) => {
  await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries('report.pdf'));

  await expect(verifyPage.verdict).toHaveText('Invalid archive');
  await expect(verifyPage.problems).toHaveText(['report.pdf appears more than once.']);
});

test('another file’s report is refused', async ({ verifyPage, unpackedArchive, otherEvidence }) => {
  unpackedArchive.writeEntry('report.pdf', otherEvidence.report);

  await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

  await expect(verifyPage.problems).toHaveText([REPORT_CHANGED]);
});

test('another file’s report is refused with its own signature', async ({
  verifyPage,
  unpackedArchive,
  otherEvidence,
}) => {
  const otherArchive = new UnpackedArchive(otherEvidence.archive);
  for (const name of ['report.pdf', 'report.json', 'report.sig']) {
    unpackedArchive.writeEntry(name, otherArchive.readEntry(name));
  }
  otherArchive.deleteFiles();

  await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

  await expect(verifyPage.problems).toHaveText(['The report belongs to another seal.']);
});

test('an archive that is signed again with an unknown key is invalid', async ({
  verifyPage,
  unpackedArchive,
  evidence,
}) => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const encodedKey = publicKey.export({ type: 'spki', format: 'der' });
  const keyId = createHash('sha256').update(encodedKey).digest('hex').slice(0, 32);
  const statement = Buffer.from(evidence.seal.statement.replace(evidence.seal.keyId, keyId));
  unpackedArchive.writeEntry('seal.json', statement);
  unpackedArchive.writeEntry('seal.sig', sign('sha256', statement, privateKey));
  unpackedArchive.writeEntry('public-key.pem', publicKey.export({ type: 'spki', format: 'pem' }));

  await verifyPage.chooseFile('evidence.zip', unpackedArchive.packEntries());

  await expect(verifyPage.verdict).toHaveText('Invalid seal');
  await expect(verifyPage.problems).toHaveText(['The seal names a key that is not one of Handseal’s published keys.']);
});

test('an entry whose local name differs from the directory is refused', async ({ verifyPage, evidence }) => {
  const localNameOffset = evidence.archive.indexOf('report.pdf');

  await verifyPage.chooseFile('evidence.zip', changeOneByte(evidence.archive, localNameOffset));

  await expect(verifyPage.verdict).toHaveText('File cannot be read');
});

test('an archive whose download broke off cannot be read', async ({ verifyPage, evidence }) => {
  await verifyPage.chooseFile('evidence.zip', evidence.archive.subarray(0, -1000));

  await expect(verifyPage.verdict).toHaveText('File cannot be read');
});
