import { acknowledge } from '../notifications/service.js';

// Long enough for a whole fan-out's acknowledgements to share a few commits.
const BATCH_MS = 200;

/** Collects acknowledgements and stores them in batches. */
export function createAcknowledgements(ctx) {
  let pending = new Map();
  let timer = null;
  let saving = Promise.resolve();

  async function save(batch) {
    try {
      await ctx.transaction(async (tx) => {
        for (const noticeId of [...batch.keys()].sort()) {
          await acknowledge(tx, noticeId, batch.get(noticeId));
        }
      });
    } catch (error) {
      // They are sent again on the next connection, and the app acknowledges a repeat unseen.
      ctx.log.warn({ err: error }, 'acknowledgements were not stored');
    }
  }

  /** Resolves once all that has been added is stored. */
  function flush() {
    clearTimeout(timer);
    timer = null;
    if (pending.size > 0) {
      const batch = pending;
      pending = new Map();
      saving = saving.then(() => save(batch));
    }
    return saving;
  }

  return {
    flush,
    add(noticeId, userId) {
      if (!pending.has(noticeId)) pending.set(noticeId, []);
      pending.get(noticeId).push(userId);
      timer ??= setTimeout(flush, BATCH_MS);
    },
  };
}
