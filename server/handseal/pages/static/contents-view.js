/** Shows what a genuine manifest lists. A photo is shown only if its bytes match the seal. */

/** @import { Acknowledgement, Contents, Item, Manifest, Photo } from './types.js' */

import {
  createCardSection,
  createElement,
  createFactRow,
  createHashRow,
  createParagraph,
  createSvgElement,
} from './dom.js';
import { formatDecimal, formatTimestamp, translate } from './localization.js';

/** @type {string[]} */
const objectUrls = [];

export function releasePhotos() {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}

/**
 * @param {Blob} original
 * @param {string} description
 */
function createPhotoLink(original, description) {
  const url = URL.createObjectURL(original.slice(0, original.size, 'image/jpeg'));
  objectUrls.push(url);
  const image = createElement('img', { loading: 'lazy', decoding: 'async', src: url, alt: description });
  return createElement('a', { class: 'photo-frame', href: url, target: '_blank' }, image);
}

/**
 * @param {Photo} photo
 * @param {Item} item
 * @param {Blob | undefined} original
 */
function createPhoto(photo, item, original) {
  const { location } = photo;
  const facts = createElement(
    'ul',
    { class: 'photo-facts' },
    createFactRow(translate('photo.captured'), formatTimestamp(photo.capturedAt)),
    createFactRow(translate('photo.received'), formatTimestamp(photo.serverReceivedAt)),
    createFactRow(translate('photo.reported_location'), location && `${location.lat}, ${location.lng}`),
    createHashRow(photo.archivePath, photo.sha256),
  );
  const frame = original
    ? createPhotoLink(original, `${item.zone} · ${item.label}`)
    : createParagraph('photo-frame mismatch', translate('verify.photo_mismatch'));
  return createElement('div', { class: 'photo' }, frame, facts);
}

/**
 * @param {Item} item
 * @param {Contents} contents
 */
function createItem(item, { manifest, verifiedPhotos }) {
  const { condition, reading, skipReason } = item;
  const photos = manifest.photos
    .filter((photo) => photo.itemId === item.id)
    .sort((a, b) => a.archivePath.localeCompare(b.archivePath, 'en', { numeric: true }));
  return createElement(
    'li',
    { class: 'item' },
    createParagraph('label', item.zone),
    createElement(
      'div',
      { class: 'item-title' },
      createElement('h3', {}, item.label),
      createParagraph(`badge ${condition}`, condition && translate(`condition.${condition}`)),
    ),
    createParagraph('value', reading?.value && `${formatDecimal(reading.value)} ${reading.unit}`),
    createParagraph(
      'secondary',
      reading?.serialNumber && translate('item.serial_number', { number: reading.serialNumber }),
    ),
    createParagraph('secondary', skipReason && translate('item.skipped', { reason: skipReason })),
    createParagraph('note', item.note),
    ...photos.map((photo) => createPhoto(photo, item, verifiedPhotos.get(photo.archivePath))),
  );
}

/** @param {Acknowledgement} acknowledgement */
function createAcknowledgement({ name, role, outcome, remarks, signatureSvgPath, recordedAt }) {
  const signatureAttributes = {
    class: 'signature',
    viewBox: '0 0 600 240',
    role: 'img',
    'aria-label': translate('verify.signature'),
  };
  return createElement(
    'li',
    { class: 'row' },
    createParagraph('label', `${translate(`role.${role}`)} · ${formatTimestamp(recordedAt)}`),
    createParagraph('value', name),
    createParagraph('secondary', translate(`outcome.${outcome}`)),
    createParagraph('note', remarks),
    signatureSvgPath && createSvgElement('svg', signatureAttributes, createSvgElement('path', { d: signatureSvgPath })),
  );
}

/** @param {Manifest} manifest */
function createFileSection({ file, baseline }) {
  return createCardSection(
    translate('verify.sealed_file'),
    createFactRow(`${translate(`file_type.${file.type}`)} · ${translate(`context.${file.context}`)}`, file.title),
    createFactRow(translate(`verify.asset_${file.type}`), file.assetDescription),
    ...file.parties.map((party) => createFactRow(translate(`role.${party.role}`), party.name)),
    createFactRow(translate('cover.reference'), file.note),
    createFactRow(translate('verify.account'), file.accountEmail),
    createFactRow(translate('verify.baseline'), baseline && `${baseline.title} (${baseline.sealId})`),
  );
}

/** @param {Contents} contents */
export function createContents(contents) {
  const { items, acknowledgements } = contents.manifest;
  return createElement(
    'div',
    {},
    createElement(
      'div',
      { class: 'column' },
      createFileSection(contents.manifest),
      acknowledgements.length > 0 &&
        createCardSection(translate('acknowledgement.title'), ...acknowledgements.map(createAcknowledgement)),
    ),
    createElement(
      'section',
      { class: 'originals' },
      createElement('h2', {}, translate('verify.originals')),
      createElement('ul', { class: 'items' }, ...items.map((item) => createItem(item, contents))),
    ),
  );
}
