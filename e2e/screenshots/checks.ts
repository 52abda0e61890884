import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`).join();
// react-native-web sets it on each outermost `Text`.
const TEXT_SELECTOR = '[dir=auto]:not(input, textarea)';

/** Returns the selector of what the user sees in front. The preview leaves a sheet without its role under an alert. */
async function findFrontSelector(page: Page): Promise<string> {
  for (const selector of ['[role=alertdialog]', '[role=dialog]']) {
    if (await page.locator(selector).count()) return selector;
  }
  return 'html';
}

export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include(await findFrontSelector(page))
    // Otherwise axe opens a second page for each run, in order to reach into frames.
    .setLegacyMode()
    // The PDF viewer's frame is sandboxed, and the viewport tag belongs to the preview's host page.
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules('meta-viewport')
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Runs in the page. */
function listTruncatedTexts(elements: Element[]): string[] {
  return elements
    .filter((element) => getComputedStyle(element).overflow !== 'visible')
    .filter((element) => element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 2)
    .map((element) => `truncated: ${element.textContent}`);
}

/** Runs in the page. A word that is wider than its container takes two lines. */
function listBrokenWords(elements: Element[]): string[] {
  const textNodes = elements.flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text));
  return textNodes
    .filter((node) => !/@|:\/\//.test(node.data))
    .flatMap((node) =>
      [...node.data.matchAll(/\p{L}{2,}/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1 ? [`broken word: ${word}`] : [];
      }),
    );
}

/** Runs in the page. */
function listSmallTargets(elements: HTMLElement[], minSize: number): string[] {
  return elements
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
    .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`);
}

export async function listLayoutDefects(page: Page): Promise<string[]> {
  const front = page.locator(await findFrontSelector(page));
  const texts = front.locator(TEXT_SELECTOR).filter({ visible: true });
  const controls = front.locator(CONTROL_SELECTOR).filter({ visible: true });
  return [
    ...(await texts.evaluateAll(listTruncatedTexts)),
    ...(await texts.evaluateAll(listBrokenWords)),
    ...(await controls.evaluateAll(listSmallTargets, MIN_TARGET_SIZE)),
  ];
}
