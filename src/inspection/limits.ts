export const MAX_PHOTO_COUNT = 1000;
export const MAX_ITEM_COUNT = 500;
export const MAX_PARTY_COUNT = 10;
export const MAX_ACKNOWLEDGEMENT_COUNT = 10;
export const MIN_FREE_BYTE_COUNT = 50 * 1000 * 1000;

/** In code points, as the server counts them. */
export const MAX_TEXT_LENGTHS = {
  title: 80,
  fileNote: 200,
  assetDescription: 200,
  personName: 100,
  zone: 80,
  label: 120,
  skipReason: 300,
  itemNote: 1000,
  serialNumber: 60,
  remarks: 2000,
  signatureSvgPath: 20_000,
} as const;
