import { expect } from '@playwright/test';

/**
 * Holds back the page's answers from `url` that have `text` in them. `answered()` waits until the
 * server has given one, and `deliver()` lets them through.
 */
export async function holdAnswers(page, url, text) {
  let held = 0;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    const response = await route.fetch();
    if ((await response.text()).includes(text)) {
      held++;
      await released;
    }
    await route.fulfill({ response });
  });
  return {
    answered: () => expect.poll(() => held).toBeGreaterThan(0),
    deliver() {
      release();
      return page.unrouteAll({ behavior: 'wait' });
    },
  };
}

/**
 * Lists the page's API calls in `made`. `settle()` waits until none is under way or follows from
 * the last, and empties the list. The load state "networkidle" may come before the first of them.
 */
export function recordCalls(page) {
  const made = [];
  const underWay = new Set();
  page.on('request', (request) => {
    if (!request.url().includes('/api/')) return;
    made.push(request.url());
    underWay.add(request);
  });
  page.on('requestfinished', (request) => underWay.delete(request));
  page.on('requestfailed', (request) => underWay.delete(request));

  async function isQuiet() {
    made.length = 0;
    if (underWay.size > 0) return false;
    // The page's own timer runs behind whatever it has yet to do with an answer.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));
    return made.length === 0;
  }
  return { made, settle: () => expect.poll(isQuiet).toBe(true) };
}
