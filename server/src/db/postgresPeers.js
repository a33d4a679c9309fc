import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { queued } from './queryBuilder.js';

const CHANNEL = 'binjari';
const HINT_BATCH_MS = 25;
const PROBE_MS = 5000;
const RETRY_MS = 500;
const GOODBYE_MS = 2000;

const notifyAll = queued(
  (_, $) => sql`select pg_notify(${CHANNEL}, each) from unnest(${$.payloads}::text[]) each`,
);

/** How servers that share a database reach each other. Payloads carry ids, never content. */
export function postgresPeers({ connection, log }) {
  const origin = randomUUID();
  const hints = new Set();
  let listener = null;
  let hintTimer = null;
  let watchTimer = null;
  let closed = false;

  const payloadsOf = (events) =>
    events.map(({ type, subject }) => JSON.stringify({ origin, type, subject }));

  async function connect(onEvent) {
    const client = new pg.Client({ ...connection, query_timeout: PROBE_MS, pipeline: true });
    const drop = (error) => {
      if (listener !== client) return;
      listener = null;
      log.warn({ err: error }, 'lost the LISTEN connection');
      client.connection.stream.destroy();
      reconnectSoon(onEvent);
    };
    client.on('error', drop);
    client.on('notification', ({ payload }) => {
      const event = JSON.parse(payload);
      if (event.origin !== origin) onEvent(event.type, event.subject);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (closed) return client.end();
    listener = client;
    // A connection that died without a word would miss everything, so it has to keep answering.
    watchTimer = setInterval(() => client.query('select 1').catch(drop), PROBE_MS);
  }

  function reconnectSoon(onEvent) {
    clearTimeout(watchTimer);
    if (closed) return;
    watchTimer = setTimeout(async () => {
      try {
        await connect(onEvent);
        onEvent('gap');
        sendHints();
      } catch {
        reconnectSoon(onEvent);
      }
    }, RETRY_MS);
  }

  function sendHints() {
    hintTimer = null;
    if (!listener || hints.size === 0) return;
    const feeds = [...hints];
    hints.clear();
    const payloads = payloadsOf(feeds.map((subject) => ({ type: 'changed', subject })));
    listener
      .query(`select pg_notify('${CHANNEL}', each) from unnest($1::text[]) each`, [payloads])
      .catch(() => feeds.forEach((feed) => hints.add(feed)));
  }

  return {
    listen: connect,

    /** Part of the transaction: the other servers hear it exactly if it commits. */
    announce: (tx, events) => notifyAll(tx, { payloads: payloadsOf(events) }),

    /** After the commit, in batches: NOTIFY makes commits queue, which bookings cannot afford. */
    hint(feed) {
      hints.add(feed);
      hintTimer ??= setTimeout(sendHints, HINT_BATCH_MS);
    },

    async close() {
      closed = true;
      clearTimeout(watchTimer);
      clearTimeout(hintTimer);
      sendHints();
      const client = listener;
      listener = null;
      if (!client) return;
      // A silent connection would never answer the goodbye.
      const patience = setTimeout(() => client.connection.stream.destroy(), GOODBYE_MS);
      await client.end();
      clearTimeout(patience);
    },
  };
}
