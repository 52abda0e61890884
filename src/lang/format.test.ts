import { i18n } from '.';
import { formatByteCount, formatDate, formatDecimal, formatDeviceTime, formatServerTime, joinDetails } from './format';

afterEach(() => i18n.changeLanguage('en'));

describe('formatDate', () => {
  it.each([
    ['en', '12 Jan 2026'],
    ['fr', '12 janv. 2026'],
    ['de', '12. Jan. 2026'],
  ])('formats a date in %s as %s', async (language, expected) => {
    await i18n.changeLanguage(language);

    expect(formatDate(new Date(2026, 0, 12, 23, 30).toISOString())).toBe(expected);
  });
});

describe('formatServerTime', () => {
  it('truncates milliseconds and names UTC', () => {
    expect(formatServerTime('2026-01-12T09:41:07.999Z')).toBe('12 Jan 2026, 09:41:07 UTC');
  });
});

describe('formatDeviceTime', () => {
  it.each([
    ['2026-01-12T10:12:44.000+01:00', '12 Jan 2026, 10:12:44 (UTC+1)'],
    ['2026-01-12T00:12:44.000+05:45', '12 Jan 2026, 00:12:44 (UTC+5:45)'],
    ['2026-01-12T23:12:44.000-03:30', '12 Jan 2026, 23:12:44 (UTC−3:30)'],
    ['2026-01-12T10:12:44.000Z', '12 Jan 2026, 10:12:44 (UTC)'],
  ])('keeps the offset of %s', (timestamp, expected) => {
    expect(formatDeviceTime(timestamp)).toBe(expected);
  });
});

describe('formatDecimal', () => {
  it('keeps digits beyond double precision, and leading and trailing zeros', () => {
    expect(formatDecimal('0012345678901234567.890')).toBe('0012345678901234567.890');
  });

  it.each(['fr', 'de'])('uses a decimal comma in %s', async (language) => {
    await i18n.changeLanguage(language);

    expect(formatDecimal('4821.6')).toBe('4821,6');
  });
});

describe('formatByteCount', () => {
  it.each([
    [0, '0 KB'],
    [999_499, '999 KB'],
    [999_500, '1 MB'],
    [2_440_000, '2.4 MB'],
    [44_400_000, '44 MB'],
    [10_000_000_000, '10 GB'],
  ])('formats %d bytes as %s', (byteCount, expected) => {
    expect(formatByteCount(byteCount)).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('leaves out absent details', () => {
    expect(joinDetails(['Flat 3B', null, '', '4 photos'])).toBe('Flat 3B · 4 photos');
  });

  it('isolates right-to-left text from the next detail', () => {
    expect(joinDetails(['شقة', '4 photos'])).toBe('\u2068شقة\u2069 · 4 photos');
  });
});
