/**
 * @typedef {object} Seal
 * @property {string} sealId
 * @property {string} manifestHash
 * @property {number} photoCount
 * @property {string} serverTimestamp
 * @property {string} keyId
 * @property {string} algorithm
 * @property {string} signature Base64 DER.
 *
 * @typedef {{ keyId: string, publicKeyPem: string, revokedAt: string | null }} SealKey
 *
 * @typedef {object} Item
 * @property {string} id
 * @property {string} zone
 * @property {string} label
 * @property {string | null} skipReason
 * @property {string | null} condition
 * @property {string | null} note
 * @property {{ value: string | null, unit: string, serialNumber: string | null } | null} reading
 *
 * @typedef {object} Photo
 * @property {string} itemId
 * @property {string} archivePath
 * @property {string} sha256
 * @property {number} sizeBytes
 * @property {string} capturedAt
 * @property {string} serverReceivedAt
 * @property {{ lat: string, lng: string } | null} location
 *
 * @typedef {object} Acknowledgement
 * @property {string} name
 * @property {string} role
 * @property {string} outcome
 * @property {string | null} remarks
 * @property {string | null} signatureSvgPath
 * @property {string} recordedAt
 *
 * @typedef {object} ManifestFile
 * @property {string} type
 * @property {string} context
 * @property {string} title
 * @property {string | null} note
 * @property {string | null} assetDescription
 * @property {{ name: string, role: string }[]} parties
 * @property {string} createdAt
 * @property {string} accountEmail
 *
 * @typedef {object} Manifest
 * @property {ManifestFile} file
 * @property {Item[]} items
 * @property {Photo[]} photos
 * @property {Acknowledgement[]} acknowledgements
 * @property {{ title: string, sealId: string } | null} baseline
 *
 * @typedef {{ manifest: Manifest, verifiedPhotos: Map<string, Blob> }} Contents Photos are keyed by archivePath.
 * @typedef {{ reason: string, name?: string }} Problem The reason is a key of the catalog's `problem` section.
 * @typedef {'passed' | 'failed' | 'unchecked'} CheckState
 * @typedef {{ seal: CheckState, report: CheckState, photos: CheckState }} Checks
 *
 * @typedef {'genuine_link' | 'valid_report' | 'valid_archive' | 'invalid_seal' | 'not_a_code' | 'unknown_report'
 *   | 'invalid_archive' | 'unreadable_file' | 'other_seal' | 'revoked_key' | 'unreachable' | 'insecure'} Verdict
 *
 * @typedef {object} Result
 * @property {Verdict} verdict
 * @property {Checks} [checks]
 * @property {Seal} [seal] Present only if its signature is valid.
 * @property {Problem[]} [problems]
 * @property {Contents} [contents]
 */

export {};
