import { test as base, expect } from '@playwright/test';
import { startServer } from '../../server/test/support/server.js';

/** Each test has a real server of its own, whose texts, clock and restarts it controls. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  async server({}, use) {
    let close;
    await use(await startServer({ after: (cleanUp) => (close = cleanUp) }));
    await close();
  },
  baseURL: ({ server }, use) => use(server.url),

  /** Opens further browsers that share nothing with `page`. An uncaught error in any fails the test. */
  newDevice: [
    async ({ browser, context }, use) => {
      const errors = [];
      const watch = (device) => device.on('weberror', (thrown) => errors.push(thrown.error()));
      const devices = [];
      watch(context);
      await use(async (options) => {
        const device = watch(await browser.newContext(options));
        devices.push(device);
        return device.newPage();
      });
      await Promise.all(devices.map((device) => device.close()));
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** A full 19:00 slot, and a `diner` whose alert covers it. `cancel()` frees its seats. */
  async scene({ server }, use) {
    const [restaurant, diner] = [await server.restaurant(), await server.diner()];
    const full = await restaurant.fullSlot();
    const alert = await diner.post('/alerts', restaurant.alert());
    await use({ restaurant, diner, alert, ...full });
  },

  /** The page's socket, passed through to the server: its frames, and a way to cut it. */
  async wire({ page }, use) {
    const sockets = [];
    const wire = { sent: [], received: [], isCut: false, loses: () => false };
    await page.routeWebSocket('**/api/push', (socket) => {
      if (wire.isCut) return socket.close();
      const server = socket.connectToServer();
      const relay = (log, to) => (text) => {
        const frame = JSON.parse(text);
        log.push(frame);
        if (!wire.loses(frame)) to.send(text);
      };
      socket.onMessage(relay(wire.sent, server));
      server.onMessage(relay(wire.received, socket));
      sockets.push(socket);
    });
    wire.count = (type) =>
      [...wire.sent, ...wire.received].filter((frame) => frame.type === type).length;
    wire.sees = (type, times = 1) =>
      expect.poll(() => wire.count(type)).toBeGreaterThanOrEqual(times);
    wire.cut = () => {
      wire.isCut = true;
      return Promise.all(sockets.splice(0).map((socket) => socket.close()));
    };
    wire.mend = () => (wire.isCut = false);
    await use(wire);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const seatDialog = (page) => page.getByRole('dialog', { name: 'A seat just opened' });

/** Saves pictures of the page, at a phone's width and a tablet's, in test-results/screens. */
export async function photograph(page, name) {
  const before = page.viewportSize();
  for (const width of [390, 1024]) {
    await page.setViewportSize({ width, height: before.height });
    await page.screenshot({ path: `test-results/screens/${name}-${width}.png` });
  }
  await page.setViewportSize(before);
}

/** Opens the app signed in, and waits until it has said whether it takes notifications. */
export async function openAs(page, { token }, path = '/') {
  await page.goto('/icon.svg');
  await page.evaluate((value) => localStorage.setItem('binjari.token', value), token);
  const registered = page.waitForRequest('**/me/push-tokens').then((call) => call.response());
  await page.goto(path);
  await registered;
}

export async function askForCode(page, email) {
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await button(page, 'Send code').click();
}

export async function enterCode(page, server, code) {
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.waitFor();
  await field.fill(code ?? server.sent.at(-1).text.match(/\d{6}/)[0]);
  await button(page, 'Sign in').click();
}
