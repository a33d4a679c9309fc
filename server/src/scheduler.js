import { Cron } from 'croner';

/** Runs each `{pattern, run}` on its cron pattern, never twice at once. Every server runs all. */
export function createScheduler(ctx, jobs) {
  const stopping = new AbortController();
  const running = new Set();
  let crons = [];

  const run = (name) => jobs[name].run(ctx, stopping.signal);

  async function tick(name) {
    const job = run(name).catch((error) => ctx.log.error({ err: error, job: name }, 'job failed'));
    running.add(job);
    await job;
    running.delete(job);
  }

  return {
    run,
    start() {
      crons = Object.entries(jobs).map(
        ([name, { pattern }]) => new Cron(pattern, { protect: true }, () => tick(name)),
      );
    },
    async stop() {
      stopping.abort();
      for (const cron of crons) cron.stop();
      await Promise.all(running);
    },
  };
}
