import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { startDemo } from './support/demo.js';
import { openAs } from './support/fixtures.js';
import { flawsOf } from './support/flaws.js';

const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const demo = await startDemo();
      await use(demo);
      await demo.close();
    },
    { scope: 'worker', timeout: 60_000 },
  ],
  baseURL: ({ demo }, use) => use(demo.url),
});

// Node cannot import JSX, so the paths are read from the source. A new screen is then tried too.
function pathsIn(file) {
  const source = readFileSync(new URL(`../app/src/${file}`, import.meta.url), 'utf8');
  return [...source.matchAll(/\bpath: '(.*?)'/g)].map(([, path]) => path);
}

const PATHS = {
  diner: [...pathsIn('screens/diner/navigator.jsx'), ...pathsIn('navigation/routes.js')],
  staff: pathsIn('screens/staff/navigator.jsx'),
  operator: pathsIn('screens/operator/navigator.jsx'),
};

for (const locale of ['en-US', 'ko-KR']) {
  test.describe(`on a small phone in ${locale}`, () => {
    test.use({ locale, viewport: { width: 360, height: 740 } });

    for (const [role, paths] of Object.entries(PATHS)) {
      test(`every ${role} screen is accessible, fits the width and is translated`, async ({
        page,
        demo,
      }) => {
        test.slow();
        const thrown = [];
        page.on('pageerror', (error) => thrown.push(error));
        expect(paths.length).toBeGreaterThan(0);
        await openAs(page, demo.accounts[role]);

        for (const path of paths) {
          const link = demo.linkTo(path);
          await page.goto(link);
          await page.getByRole('heading').first().waitFor();
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          expect.soft(await flawsOf(page), link).toEqual([]);
        }
        expect(thrown).toEqual([]);
      });
    }
  });
}
