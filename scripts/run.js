// These scripts run before anything is installed, so they import only Node's own modules.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command in the foreground, and throws if it fails. */
export function run(command, args, { env, cwd = root } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    // On Windows, npm and npx are batch files.
    shell: process.platform === 'win32' && /^np[mx]$/.test(command),
  });
  if (status !== 0) throw error ?? new Error(`Failed: ${command} ${args.join(' ')}`);
}

export const expo = (...args) =>
  run('npx', ['expo', ...args], {
    cwd: path.join(root, 'app'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** The first of these programs that is on the PATH or in one of `moreFolders`. */
export function findProgram(names, moreFolders = []) {
  const folders = [...process.env.PATH.split(path.delimiter), ...moreFolders];
  return names.flatMap((name) => folders.map((each) => path.join(each, name))).find(existsSync);
}

export const findChromium = () =>
  process.env.CHROMIUM ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);
