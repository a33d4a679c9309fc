// Long enough to share a flush among many writes, short enough that none waits noticeably.
const BATCH_MS = 8;
const LULL_MS = 500;

/**
 * Runs transactions one at a time on a SQLite connection, each in its own savepoint, and commits
 * those that were waiting together. Nobody is answered before that commit is on disk.
 * `onLull` is called, outside any transaction, once the writes have paused.
 */
export function groupCommit({ run, abort, onLull }) {
  let waiting = [];
  let draining = null;
  let lull = null;

  async function attempt({ work, resolve, reject }) {
    run('savepoint work');
    try {
      const result = await work();
      return () => resolve(result);
    } catch (error) {
      run('rollback to work');
      return () => reject(error);
    } finally {
      run('release work');
    }
  }

  async function commitBatch() {
    const answers = [];
    let taken = 1;
    try {
      run('begin immediate');
      const deadline = performance.now() + BATCH_MS;
      answers.push(await attempt(waiting[0]));
      while (taken < waiting.length && performance.now() < deadline) {
        answers.push(await attempt(waiting[taken++]));
      }
      run('commit');
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of waiting.slice(0, taken)) reject(error);
      abort();
    }
    waiting = waiting.slice(taken);
  }

  async function drain() {
    clearTimeout(lull);
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join the batch.
      await new Promise(setImmediate);
      await commitBatch();
    }
    draining = null;
    lull = setTimeout(onLull, LULL_MS).unref();
  }

  return {
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      clearTimeout(lull);
    },
  };
}
