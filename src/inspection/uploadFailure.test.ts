import { getUploadRemedies } from './uploadFailure';

it.each([
  [null, ['retake', 'reupload']],
  ['original_missing', ['retake', 'deletePhoto']],
  ['storage_quota_exceeded', ['reupload', 'deletePhoto']],
  ['item_not_found', ['chooseOtherItem', 'deletePhoto']],
] as const)('offers for refusalReason=%s the remedies %j', (refusalReason, expectedRemedies) => {
  expect(getUploadRemedies({ refusalReason })).toEqual(expectedRemedies);
});
