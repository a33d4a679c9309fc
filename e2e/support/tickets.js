import { addDays, koreaDate } from '#rules/koreaTime.js';
import { startServer, testClock } from '../../server/test/support/server.js';
import { addDeal, recordingProcessor } from '../../server/test/support/tickets.js';
import { test as base } from './fixtures.js';

export const test = base.extend({
  /** A server that sells tickets. Its clock starts at the browser's, so both see a hold end. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  async server({}, use) {
    let close;
    const clock = testClock(Date.now());
    const adapters = { now: clock.now, payments: recordingProcessor() };
    const server = await startServer({ after: (cleanUp) => (close = cleanUp) }, { adapters });
    await use({ ...server, clock });
    await close();
  },

  /** A restaurant with one ticket left of a deal that is valid now, and a diner. */
  async shop({ server }, use) {
    const place = await server.restaurant();
    const today = koreaDate(server.clock.now());
    const validity = { validFrom: today, validTo: addDays(today, 30) };
    const deal = await addDeal(place, { stock: 1, ...validity });
    await use({ place, deal, validity, diner: await server.diner() });
  },
});

/** Presses a button that opens the checkout, and gives that window. */
export async function checkoutFrom(control) {
  const [checkout] = await Promise.all([control.page().waitForEvent('popup'), control.click()]);
  await checkout.waitForLoadState();
  return checkout;
}

/** Text on the screen in front: those behind it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
