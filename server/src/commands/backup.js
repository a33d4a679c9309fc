import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadConfig } from '../config.js';
import { copySqlite } from '../db/sqlite.js';
import { SetupError } from '../errors.js';

// A photo that nothing uses any more may be removed while the copy runs.
const unlessGone = (error) => {
  if (error.code !== 'ENOENT') throw error;
};

async function copyNewPhotos(from, to) {
  await mkdir(to, { recursive: true });
  const copied = new Set(await readdir(to));
  for (const file of (await readdir(from)).filter((each) => !copied.has(each))) {
    await cp(path.join(from, file), path.join(to, file)).catch(unlessGone);
  }
}

export async function backup(folder) {
  const source = loadConfig(process.env);
  const target = loadConfig({ DATA_DIR: folder });
  if (source.databaseUrl) {
    throw new SetupError('Back up PostgreSQL with pg_dump, and copy DATA_DIR for the photos.');
  }
  if (!existsSync(source.sqliteFile)) {
    throw new SetupError(`There is no database in ${source.dataDir}. Check DATA_DIR.`);
  }
  await mkdir(target.dataDir, { recursive: true, mode: 0o700 });
  if ((await readdir(target.dataDir)).length > 0) {
    throw new SetupError(`${target.dataDir} is not empty. Choose a new folder.`);
  }

  // Photos go before and after the database, so none that it names is missed for having been
  // removed or added meanwhile. The database takes its name last, which marks the copy as whole.
  const unfinished = `${target.sqliteFile}.unfinished`;
  await copyNewPhotos(source.photoDir, target.photoDir);
  copySqlite(source.sqliteFile, unfinished);
  await copyNewPhotos(source.photoDir, target.photoDir);
  if (source.secretKey) await writeFile(target.keyFile, source.secretKey, { mode: 0o600 });
  else await cp(source.keyFile, target.keyFile);
  await rename(unfinished, target.sqliteFile);
  console.log(`Backed up to ${target.dataDir}. To restore, serve with that folder as DATA_DIR.`);
}
