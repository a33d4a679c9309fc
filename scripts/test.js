// npm test -- [STAGE…]
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findPostgres, startPostgres } from './postgres.js';
import { expo, findChromium, root, run } from './run.js';
import { buildWeb, install } from './setup.js';

function nodeTests(folder, env) {
  const files = readdirSync(path.join(root, folder))
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));
  run(process.execPath, ['--test', '--test-reporter=spec', ...files], { env });
}

/** A stage may name what it `needs`. One that is `ciOnly` runs under CI, or when asked for. */
const STAGES = {
  lint: {
    run() {
      run('npx', ['eslint', '--max-warnings=0', '.']);
      run('npx', ['prettier', '--check', '--log-level=warn', '.']);
    },
  },
  rules: { run: () => nodeTests('rules/test') },
  sqlite: { run: () => nodeTests('server/test', { TEST_DATABASE_URL: '' }) },
  postgres: {
    needs: ['PostgreSQL', findPostgres],
    async run() {
      const cluster = await startPostgres();
      try {
        nodeTests('server/test', { TEST_DATABASE_URL: cluster.url });
      } finally {
        await cluster.stop();
      }
    },
  },
  app: { run: () => run('npx', ['jest', '--config', 'app/jest.config.js']) },
  browser: {
    needs: ['Chromium', findChromium],
    run: () => run('npx', ['playwright', 'test']),
  },
  bundles: {
    ciOnly: true,
    run() {
      const folder = mkdtempSync(path.join(tmpdir(), 'binjari-bundles-'));
      const platforms = ['--platform', 'ios', '--platform', 'android'];
      expo('export', ...platforms, '--no-bytecode', '--output-dir', folder);
      rmSync(folder, { recursive: true });
    },
  },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(STAGES, name));
if (unknown)
  throw new Error(`No stage "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}`);
const usual = Object.keys(STAGES).filter((name) => process.env.CI || !STAGES[name].ciOnly);

install();
buildWeb();
const outcomes = [];
for (const name of asked.length > 0 ? asked : usual) {
  const [program, isPresent] = STAGES[name].needs ?? [];
  console.log(`\n=== ${name}`);
  try {
    if (program && !isPresent()) {
      if (process.env.CI) throw new Error(`${program} is not installed`);
      outcomes.push(`skipped  ${name}: ${program} is not installed`);
      continue;
    }
    await STAGES[name].run();
    outcomes.push(`passed   ${name}`);
  } catch (error) {
    outcomes.push(`FAILED   ${name}: ${error.message.slice(0, 100)}`);
    process.exitCode = 1;
  }
}
console.log(`\n${outcomes.join('\n')}`);
