import { mkdir } from 'node:fs/promises';
import { createPayments } from './adapters/payments.js';
import { createPhotoStore } from './adapters/photos.js';
import { createKeyedHash } from './adapters/secret.js';
import { createSenders } from './adapters/senders.js';
import { openStore } from './db/store.js';

/**
 * What services work with. A function whose first parameter is `ctx` only reads; one that takes
 * `tx` runs in a transaction, where `db` writes and `lock`, `publish` and `changed` exist.
 * `adapters` replaces the clock, the senders or the payment processor.
 */
export async function openContext(config, log, adapters = {}) {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const shared = {
    config,
    log,
    now: Date.now,
    senders: createSenders(config),
    payments: createPayments(config),
    keyedHash: await createKeyedHash(config),
    photos: await createPhotoStore(config),
    ...adapters,
  };
  const { transaction, expressions, ...store } = await openStore(config, log);
  Object.assign(shared, expressions);

  return {
    ...shared,
    ...store,
    transaction: (work) => transaction((scope) => work(Object.assign(scope, shared))),
  };
}
