import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';

const AREAS = readdirSync(new URL('../../app/src/locales', import.meta.url)).map((file) =>
  file.replace('.js', ''),
);
const UNTRANSLATED = new RegExp(`\\b(${AREAS.join('|')})\\.[a-z]\\w+|{{|undefined|NaN`, 'g');

async function barriers(page) {
  // The page has no frames, and looking for them takes longer than the check itself.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Runs in the page. Only what lies in a sideways scroller may pass the window's edge. */
function overflowing() {
  const scrolls = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrolls(node.parentElement));
  return [...document.body.querySelectorAll('*')]
    .filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !scrolls(node.parentElement);
    })
    .map((node) => `overflow: ${node.textContent.slice(0, 60)}`);
}

/** What is wrong with the page as it stands: barriers to access, overflow, and raw keys. */
export async function flawsOf(page) {
  const words = await page.locator('body').ariaSnapshot();
  return [
    ...(await barriers(page)),
    ...(await page.evaluate(overflowing)),
    ...(words.match(UNTRANSLATED) ?? []).map((key) => `untranslated: ${key}`),
  ];
}
