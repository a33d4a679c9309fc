import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.js';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const read = (...parts) => readFileSync(path.join(...parts), 'utf8');

function noticeOf(folder) {
  const { name, version, license } = JSON.parse(read(root, folder, 'package.json'));
  const texts = readdirSync(path.join(root, folder))
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => read(root, folder, file));
  return [`${name} ${version} (${license})`, ...texts].join('\n\n');
}

function dropMap(map) {
  const mapped = map.replace(/\.map$/, '');
  writeFileSync(mapped, read(mapped).replace(/^\/\/# sourceMappingURL=.*\n/m, ''));
  rmSync(map);
}

/** Writes the licences of the packages that a web export's source maps name, then drops the maps. */
export function writeLicenses(dist) {
  const maps = readdirSync(dist, { recursive: true }).filter((file) => file.endsWith('.map'));
  const sources = maps.flatMap((map) => JSON.parse(read(dist, map)).sources);
  const folders = new Set(sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []));
  const notices = [
    read(root, 'app/src/assets/fonts/OFL.txt'),
    ...[...folders].sort().map(noticeOf),
  ];
  writeFileSync(path.join(dist, 'licenses.txt'), notices.join(`\n\n${'='.repeat(80)}\n\n`));
  for (const map of maps) dropMap(path.join(dist, map));
}
