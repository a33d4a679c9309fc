// A real server for the app's Jest tests, which fork this file and pass their calls over IPC.
import { startServer, TODAY } from './server.js';
import { addDeal, checkOut, SELLING } from './tickets.js';
import { openQueue } from './waitlist.js';

const server = await startServer({ after: (close) => process.once('disconnect', close) }, SELLING);
const place = await openQueue(server);
await place.addSlot({ date: TODAY });
await place.fullSlot({ date: TODAY, time: '21:00' });
await addDeal(place);
const diner = await server.diner();

const actions = {
  start: async () => ({ now: server.clock.now(), user: await diner.get('/me') }),
  call: diner.call,
  checkOut: (checkoutUrl) => checkOut({ checkoutUrl }),
  markVisited: (id) => place.staff.post(`/bookings/${id}/visit`),
};

process.on('message', async ({ id, action, input }) =>
  process.send({ id, result: await actions[action](...input) }),
);
