import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startPostgres } from '../../scripts/postgres.js';
import { aRandomMoment, audit, prepareEvening, underLoad } from './support/crashes.js';
import { until } from './support/client.js';
import { onPostgres } from './support/database.js';
import { startServing } from './support/process.js';

describe('a database restart', onPostgres, () => {
  // A cluster of its own, since the other tests are using the shared one.
  let cluster;
  before(async () => (cluster = await startPostgres()));
  after(() => cluster.stop());

  for (const [mode, how] of Object.entries({ fast: 'an orderly stop', immediate: 'a crash' })) {
    test(`after ${how} under load, both servers carry on, with no answered write lost and each alert told once`, async (t) => {
      const evening = await prepareEvening(t, cluster.url);
      const servers = await Promise.all([1, 2].map(() => startServing(t, evening.env)));
      const urls = servers.map(({ url }) => url);
      await audit(evening, urls);

      await underLoad(evening, async () => {
        await aRandomMoment(evening);
        await cluster.restart(mode);
        await aRandomMoment(evening);
      });
      // A socket is either brought up to date, or closed so that its app reconnects.
      for (const diner of evening.diners) {
        const { alerts } = await diner.api.get('/me/plans');
        const { socket, frames } = diner.sockets.at(-1);
        const wasTold = ({ id, state }) =>
          state !== 'fired' || frames.some(({ alertId }) => alertId === id);
        await until(
          () => socket.readyState !== socket.OPEN || alerts.every(wasTold),
          'the missed pushes',
        );
      }
      const { unanswered } = await audit(evening, urls);
      assert.ok(unanswered > 0, 'The restart interrupted no call');
    });
  }
});
