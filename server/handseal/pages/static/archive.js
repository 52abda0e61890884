/** @import { Checks, Manifest, Problem, Result, SealKey } from './types.js' */
/** @import { ZipEntry } from './zip.js' */

import { computeSha256, readBytes, verifySignature } from './crypto.js';
import { verifySeal } from './seal.js';
import { listZipEntries, readZipEntry } from './zip.js';

export const MAX_REPORT_SIZE = 1_000_000_000;
const MAX_MANIFEST_SIZE = 20_000_000;
const MAX_SMALL_ENTRY_SIZE = 10_000;

const SEAL_ENTRIES = ['seal.json', 'seal.sig', 'manifest.json'];
const REPORT_ENTRIES = ['report.pdf', 'report.json', 'report.sig'];
const FIXED_ENTRIES = [...SEAL_ENTRIES, ...REPORT_ENTRIES, 'public-key.pem', 'README.txt'];

/** @typedef {(checkedCount: number, photoCount: number) => void} ProgressListener */

class Archive {
  /** @param {ZipEntry[]} entries */
  constructor(entries) {
    this.names = entries.filter(({ name, storedSize }) => name !== 'photos/' || storedSize > 0).map(({ name }) => name);
    this.entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  }

  /** @param {string} name */
  hasEntry(name) {
    return this.entriesByName.has(name);
  }

  /**
   * @param {string} name
   * @returns {Promise<Blob>} Empty if the entry is missing, oversized or corrupt, so that it matches no hash.
   */
  async readEntry(name, maxSize = MAX_SMALL_ENTRY_SIZE) {
    const entry = this.entriesByName.get(name);
    return (entry && (await readZipEntry(entry, maxSize))) ?? new Blob();
  }

  /** @param {string[]} names */
  findMissingEntries(names) {
    return names.filter((name) => !this.hasEntry(name)).map((name) => ({ reason: 'entry_missing', name }));
  }

  /** @param {string[]} expectedNames */
  findSurplusEntries(expectedNames) {
    const remainingNames = new Set(expectedNames);
    return this.names
      .filter((name) => !remainingNames.delete(name))
      .map((name) => ({ reason: expectedNames.includes(name) ? 'entry_duplicated' : 'entry_added', name }));
  }
}

/**
 * @param {Archive} archive
 * @param {SealKey} key
 * @returns {Promise<Problem[]>}
 */
async function checkReport(archive, key) {
  const missingEntries = archive.findMissingEntries(REPORT_ENTRIES);
  if (missingEntries.length > 0) return missingEntries;

  const statement = await archive.readEntry('report.json');
  const signature = await readBytes(await archive.readEntry('report.sig'));
  if (!(await verifySignature(key.publicKeyPem, await readBytes(statement), signature))) {
    return [{ reason: 'report_signature_invalid' }];
  }
  const { sealSha256, reportSha256 } = JSON.parse(await statement.text());
  if (sealSha256 !== (await computeSha256(await archive.readEntry('seal.json')))) {
    return [{ reason: 'report_of_other_seal' }];
  }
  const report = await archive.readEntry('report.pdf', MAX_REPORT_SIZE);
  return reportSha256 === (await computeSha256(report)) ? [] : [{ reason: 'report_changed' }];
}

/**
 * @param {Archive} archive
 * @param {SealKey} key
 * @returns {Promise<Problem[]>}
 */
async function checkPublicKey(archive, key) {
  if (!archive.hasEntry('public-key.pem')) return archive.findMissingEntries(['public-key.pem']);
  const publicKeyPem = await (await archive.readEntry('public-key.pem')).text();
  return publicKeyPem === key.publicKeyPem ? [] : [{ reason: 'public_key_changed' }];
}

/**
 * README.txt is not signed. It must be text, because a program that streams the archive would find entries in it.
 * @param {Archive} archive
 * @returns {Promise<Problem[]>}
 */
async function checkReadme(archive) {
  if (!archive.hasEntry('README.txt')) return archive.findMissingEntries(['README.txt']);
  const text = await (await archive.readEntry('README.txt')).text();
  return /^[\t\n\r\P{Control}]+$/u.test(text) ? [] : [{ reason: 'readme_replaced' }];
}

/**
 * @param {Archive} archive
 * @param {Manifest} manifest
 * @param {ProgressListener} onProgress
 */
async function checkPhotos(archive, manifest, onProgress) {
  /** @type {Map<string, Blob>} */
  const verifiedPhotos = new Map();
  /** @type {Problem[]} */
  const problems = [];
  for (const [index, { archivePath, sha256, sizeBytes }] of manifest.photos.entries()) {
    onProgress(index, manifest.photos.length);
    const photo = await archive.readEntry(archivePath, sizeBytes);
    if ((await computeSha256(photo)) === sha256) {
      verifiedPhotos.set(archivePath, photo);
    } else {
      problems.push({ reason: archive.hasEntry(archivePath) ? 'photo_changed' : 'entry_missing', name: archivePath });
    }
  }
  return { verifiedPhotos, problems };
}

/**
 * @param {Blob} file
 * @param {ProgressListener} onProgress
 * @returns {Promise<Result>}
 */
export async function checkArchive(file, onProgress) {
  const archive = new Archive(await listZipEntries(file));
  /** @type {Checks} */
  const checks = { seal: 'failed', report: 'unchecked', photos: 'unchecked' };

  const missingEntries = archive.findMissingEntries(SEAL_ENTRIES);
  if (missingEntries.length > 0) return { verdict: 'invalid_archive', checks, problems: missingEntries };

  const statement = await readBytes(await archive.readEntry('seal.json'));
  const verification = await verifySeal(statement, await readBytes(await archive.readEntry('seal.sig')));
  if ('problem' in verification) return { verdict: 'invalid_seal', checks, problems: [verification.problem] };
  const { seal, key } = verification;
  checks.seal = key.revokedAt ? 'failed' : 'passed';

  const manifestBlob = await archive.readEntry('manifest.json', MAX_MANIFEST_SIZE);
  if ((await computeSha256(manifestBlob)) !== seal.manifestHash) {
    checks.photos = 'failed';
    return { verdict: 'invalid_archive', checks, seal, problems: [{ reason: 'manifest_changed' }] };
  }
  /** @type {Manifest} */
  const manifest = JSON.parse(await manifestBlob.text());

  const surplusEntries = archive.findSurplusEntries([
    ...FIXED_ENTRIES,
    ...manifest.photos.map((photo) => photo.archivePath),
  ]);
  const { verifiedPhotos, problems: photoProblems } = await checkPhotos(archive, manifest, onProgress);
  const reportProblems = await checkReport(archive, key);
  checks.photos = photoProblems.length + surplusEntries.length > 0 ? 'failed' : 'passed';
  checks.report = reportProblems.length > 0 ? 'failed' : 'passed';

  const problems = [
    ...surplusEntries,
    ...photoProblems,
    ...reportProblems,
    ...(await checkPublicKey(archive, key)),
    ...(await checkReadme(archive)),
  ];
  if (key.revokedAt && problems.length === 0) return { verdict: 'revoked_key', checks, seal };
  const verdict = problems.length > 0 ? 'invalid_archive' : 'valid_archive';
  return { verdict, checks, seal, problems, contents: key.revokedAt ? undefined : { manifest, verifiedPhotos } };
}
