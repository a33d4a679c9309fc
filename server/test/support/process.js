import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { until } from './client.js';

const BIN = fileURLToPath(new URL('../../bin/binjari.js', import.meta.url));

/** Starts `binjari ARGS` with these settings and no others. It ends with the test at the latest. */
export function startCommand(t, args, env) {
  const child = spawn(process.execPath, [BIN, ...args], { env: { PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  function stop(signal) {
    child.kill(signal);
    return ended;
  }
  t.after(() => stop('SIGKILL'));

  const printed = (pattern) =>
    until(() => {
      const match = pattern.exec(output);
      assert.ok(match || child.exitCode === null, `The command ended:\n${output}`);
      return match;
    }, `${pattern} in the output`);
  return { ended, stop, printed };
}

export const runCommand = (...command) => startCommand(...command).ended;

/** A real `binjari serve` process, once it answers. */
export async function startServing(t, env) {
  const command = startCommand(t, ['serve'], env);
  const [, url] = await command.printed(/serving at (\S+)\n/);
  return { ...command, url };
}
