import type { i18n as I18n } from 'i18next';

import { selectLanguage } from '.';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';

/** Returns each text with its dotted key. */
function listTexts(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(texts: object): Record<string, string[]> {
  return Object.fromEntries(listTexts(texts).map(([key, text]) => [key, text.match(/{{.*?}}|<.*?>/g)?.sort() ?? []]));
}

function findKeys(texts: object, pattern: RegExp): string[] {
  return listTexts(texts).flatMap(([key, text]) => (pattern.test(text) ? [key] : []));
}

describe('texts', () => {
  it.each(Object.entries({ fr, de }))('have the placeholders and tags of English in %s', (_, texts) => {
    expect(getPlaceholdersByKey(texts)).toEqual(getPlaceholdersByKey(en));
  });

  it.each(Object.entries({ en, fr, de }))('use curly quotes in %s, except in "You\'re offline"', (_, texts) => {
    expect(findKeys(texts, /"|'(?!re offline)/)).toEqual([]);
  });

  it('have no-break spaces around French punctuation', () => {
    expect(findKeys(fr, /[^\u00A0][?!:;»%]|«[^\u00A0]/)).toEqual([]);
  });
});

describe('selectLanguage', () => {
  it('selects the first supported language', () => {
    expect(selectLanguage(['it', null, 'de', 'fr'])).toBe('de');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['it'])).toBe('en');
  });
});

describe('without a native Intl.PluralRules', () => {
  it.each([
    ['fr', '0 photo'],
    ['de', '0 Fotos'],
    ['en', '0 photos'],
  ])('pluralizes zero in %s as "%s"', (language, expected) => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();

    const { i18n } = jest.requireActual<{ i18n: I18n }>('.');

    expect(i18n.t('common.photos', { lng: language, count: 0 })).toBe(expected);
  });
});
