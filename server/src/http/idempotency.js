import { hash } from 'node:crypto';
import { DAY } from '#rules/koreaTime.js';
import { deleteSome } from '../db/deleteSome.js';
import { prepared, queued, rowOf } from '../db/queryBuilder.js';
import { conflict, invalidField } from '../errors.js';

const KEY_LENGTH = 255;

const findAnswer = prepared(({ db }, $) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'answer'])
    .where('userId', '=', $.userId)
    .where('key', '=', $.key)
    .where('createdAt', '>', $.since),
);

// A key that has lapsed may not have been pruned yet.
const saveAnswer = queued(({ db }, $) => {
  const record = rowOf($, ['fingerprint', 'answer', 'createdAt']);
  return db
    .insertInto('idempotencyKeys')
    .values({ userId: $.userId, key: $.key, ...record })
    .onConflict((row) => row.columns(['userId', 'key']).doUpdateSet(record));
});

/** The call's key, with the answer already given to it if there is one. */
export async function lookUpKey(tx, request) {
  const key = request.method === 'POST' && request.headers['idempotency-key'];
  if (!key) return null;
  if (key.length > KEY_LENGTH) {
    throw invalidField('Idempotency-Key', `Use at most ${KEY_LENGTH} characters`);
  }
  const userId = request.user.id;
  const fingerprint = hash('sha256', JSON.stringify([request.url, request.body]), 'base64url');
  const [earlier] = await findAnswer(tx, { userId, key, since: tx.now() - DAY });
  if (earlier && earlier.fingerprint !== fingerprint) {
    throw conflict('key_reused', 'That Idempotency-Key was used for a different call');
  }
  return { userId, key, fingerprint, answer: earlier && JSON.parse(earlier.answer) };
}

export const rememberAnswer = (tx, key, answer) =>
  saveAnswer(tx, { ...key, answer: JSON.stringify(answer), createdAt: tx.now() });

export const pruneIdempotencyKeys = (tx) =>
  deleteSome(tx, 'idempotencyKeys', ['userId', 'key'], ['createdAt', '<=', tx.now() - DAY]);

export const forgetAnswersOf = (tx, userId) =>
  tx.db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
