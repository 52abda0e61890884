import { MAX_TEXT_LENGTHS } from './limits';
import { MAX_SKIP_DETAIL_LENGTH, SKIP_REASONS, skipSchema } from './skip';

describe('skipSchema', () => {
  it.each([
    ['noDamage', ' ', 'No damage seen'],
    ['noAccess', 'Locked', 'No access: Locked'],
    ['other', 'Being replaced', 'Being replaced'],
  ])('turns reason=%s and detail="%s" into "%s"', (reason, detail, expectedText) => {
    expect(skipSchema.parse({ reason, detail })).toBe(expectedText);
  });

  it.each(SKIP_REASONS)('keeps reason=%s with the longest detail within the limit', (reason) => {
    const skipReason = skipSchema.parse({ reason, detail: 'x'.repeat(MAX_SKIP_DETAIL_LENGTH) });

    expect(skipReason.length).toBeLessThanOrEqual(MAX_TEXT_LENGTHS.skipReason);
  });
});
