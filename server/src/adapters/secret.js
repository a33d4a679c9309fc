import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';

async function generatedKey(file) {
  if (!existsSync(file)) {
    // Linked into place whole, so that processes starting together agree on one key.
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await link(draft, file).catch((error) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return (await readFile(file, 'utf8')).trim();
}

/** Keyed hashes, for values too guessable for a plain one. `purpose` keeps their uses apart. */
export async function createKeyedHash({ secretKey, keyFile }) {
  const key = secretKey ?? (await generatedKey(keyFile));
  return (purpose, text) =>
    createHmac('sha256', key).update(`${purpose}:${text}`).digest('base64url');
}
