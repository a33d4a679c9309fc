import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from './run.js';

const exec = promisify(execFile);
const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const folders = versions.map((version) => path.join(DEBIAN_HOME, version, 'bin'));
  const initdb = findProgram(['initdb'], folders);
  return initdb && path.dirname(realpathSync(initdb));
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(server.close).call(server);
  return port;
}

/** A throwaway cluster on loopback, with PostgreSQL's default durability. */
export async function startPostgres() {
  const bin = findPostgres();
  if (!bin) throw new Error('PostgreSQL is not installed');
  const folder = await mkdtemp(path.join(tmpdir(), 'binjari-postgres-'));
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) await exec('chown', ['postgres', folder]);
  function call(program, ...args) {
    const [command, ...rest] = [...asOwner, path.join(bin, program), '-D', folder, ...args];
    return exec(command, rest, { cwd: folder });
  }
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200`;
  const control = (...args) => call('pg_ctl', '-w', '-l', 'log', '-o', options, ...args);

  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `mode` is "fast", or "immediate" for a crash. */
    restart: (mode = 'fast') => control('-m', mode, 'restart'),
    async stop() {
      await control('-m', 'immediate', 'stop');
      await rm(folder, { recursive: true });
    },
  };
}
