/** Builds elements from nodes and strings only, so that a user's text is never parsed as markup. */

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** @typedef {Node | string | false | null | undefined} Child */

/**
 * @template {Element} T
 * @param {T} element
 * @param {Record<string, string>} attributes
 * @param {Child[]} children
 */
function fillElement(element, attributes, children) {
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  for (const child of children) if (child) element.append(child);
  return element;
}

/**
 * @param {string} tagName
 * @param {Record<string, string>} attributes
 * @param {Child[]} children
 */
export function createElement(tagName, attributes, ...children) {
  return fillElement(document.createElement(tagName), attributes, children);
}

/**
 * @param {string} tagName
 * @param {Record<string, string>} attributes
 * @param {Child[]} children
 */
export function createSvgElement(tagName, attributes, ...children) {
  return fillElement(document.createElementNS(SVG_NAMESPACE, tagName), attributes, children);
}

/**
 * @param {string} className
 * @param {string | false | null | undefined} text
 */
export function createParagraph(className, text) {
  return text ? createElement('p', { class: className }, text) : null;
}

/** @param {string} name */
export function createIcon(name) {
  const symbol = createSvgElement('use', { href: `#icon-${name}` });
  return createSvgElement('svg', { class: 'icon', 'aria-hidden': 'true' }, symbol);
}

/**
 * @param {string} label
 * @param {string | null | undefined} value
 */
export function createFactRow(label, value) {
  if (!value) return null;
  return createElement('li', { class: 'row' }, createParagraph('label', label), createParagraph('value', value));
}

/**
 * Shows groups of eight characters, which are still copied and found as one string.
 * @param {string} label
 * @param {string} hash
 */
export function createHashRow(label, hash) {
  const groups = Array.from(hash.matchAll(/.{1,8}/g), ([group]) => createElement('span', {}, group));
  const value = createElement('p', { class: 'hash' }, ...groups);
  return createElement('li', { class: 'row' }, createParagraph('label', label), value);
}

/**
 * @param {string} title
 * @param {Child[]} rows
 */
export function createCardSection(title, ...rows) {
  return createElement('section', {}, createElement('h2', {}, title), createElement('ul', { class: 'card' }, ...rows));
}

/** @param {string} id */
export function getElement(id) {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with id=${id}`);
  return element;
}
