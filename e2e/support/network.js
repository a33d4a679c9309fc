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
