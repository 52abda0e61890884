import { getElement } from './dom.js';

/** @type {{ locale: string, sections: Record<string, Record<string, string | Record<string, string>>> }} */
const { locale, sections } = JSON.parse(getElement('catalog').textContent ?? '');

const pluralRules = new Intl.PluralRules(locale);
const timestampFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeStyle: 'medium', timeZone: 'UTC' });
const decimalSeparator = (1.5).toLocaleString(locale)[1];

/**
 * @param {string} key A section and a name, joined by a dot.
 * @param {Record<string, string | number | undefined>} values The value `count` selects the plural form.
 */
export function translate(key, values = {}) {
  const [section, name] = key.split('.');
  const forms = sections[section][name];
  const message = typeof forms === 'string' ? forms : (forms[pluralRules.select(Number(values.count))] ?? forms.other);
  return message.replace(/\{(\w+)\}/g, (_, placeholder) => String(values[placeholder]));
}

/** @param {string} time RFC 3339. */
export function formatTimestamp(time) {
  return `${timestampFormat.format(new Date(time))} UTC`;
}

/** @param {string} decimal */
export function formatDecimal(decimal) {
  return decimal.replace('.', decimalSeparator);
}
