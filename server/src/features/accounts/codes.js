import { randomInt } from 'node:crypto';
import { HOUR, MINUTE } from '#rules/koreaTime.js';
import { channelOf, logSendFailure } from '../../adapters/senders.js';
import { deleteSome } from '../../db/deleteSome.js';
import { newId } from '../../db/store.js';
import { conflict, Refusal } from '../../errors.js';
import { ALL_TEXTS, returnToQuota, takeFromQuota } from '../quotas/service.js';

const LIFETIME = 5 * MINUTE;
const WRONG_TRIES = 5;
const CODES_AN_HOUR = 5;

const WORDING = {
  en: (code) => ({
    subject: 'Your Binjari sign-in code',
    text: `Your Binjari sign-in code is ${code}. It works for 5 minutes.`,
  }),
  ko: (code) => ({
    subject: '빈자리 로그인 인증번호',
    text: `[빈자리] 인증번호는 ${code}입니다. 5분 안에 입력해 주세요.`,
  }),
};

const OTHER_CHANNEL = { text: 'an e-mail address', mail: 'a phone number' };

/** The contact's codes of the last hour, newest first. Calls for one contact take turns. */
async function lockRecentCodes(tx, contact) {
  const contactHash = tx.keyedHash('contact', contact);
  await tx.lockName(contactHash);
  const codes = await tx.db
    .selectFrom('signInCodes')
    .selectAll()
    .where('contactHash', '=', contactHash)
    .where('createdAt', '>', tx.now() - HOUR)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return { contactHash, codes };
}

async function issueCode(tx, contact) {
  const { contactHash, codes } = await lockRecentCodes(tx, contact);
  if (codes.length >= CODES_AN_HOUR) {
    throw new Refusal(429, 'too_many_codes', 'Too many codes were asked for. Try in an hour.');
  }
  const isText = channelOf(contact) === 'text';
  if (isText && !(await takeFromQuota(tx, ALL_TEXTS, tx.config.smsDailyCap))) {
    throw new Refusal(429, 'text_limit', 'No more texts can be sent today. Try again tomorrow.');
  }
  const id = newId();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await tx.db
    .insertInto('signInCodes')
    .values({ id, contactHash, codeHash: tx.keyedHash(id, code), createdAt: tx.now() })
    .execute();
  return { id, code };
}

// A code that never left costs nothing, unless somebody has already guessed at it.
async function withdrawCode(tx, id, channel) {
  await tx.db.deleteFrom('signInCodes').where('id', '=', id).where('wrongTries', '=', 0).execute();
  if (channel === 'text') await returnToQuota(tx, ALL_TEXTS);
}

/** Sends a new code, which replaces any earlier one, and returns it. */
export async function sendCode(ctx, { contact, language = 'ko' }) {
  const channel = channelOf(contact);
  const send = ctx.senders[channel];
  if (!send) throw conflict('channel_unavailable', `Sign in here with ${OTHER_CHANNEL[channel]}`);

  const { id, code } = await ctx.transaction((tx) => issueCode(tx, contact));
  try {
    await send({ id, to: contact, ...WORDING[language](code) });
  } catch (error) {
    logSendFailure(ctx.log, channel, error);
    await ctx.transaction((tx) => withdrawCode(tx, id, channel));
    throw new Refusal(502, 'send_failed', 'The code could not be sent. Try again.');
  }
  return code;
}

/** Whether the code was right. It doesn't throw, which would roll back the count of wrong tries. */
export async function redeemCode(tx, contact, code) {
  const [latest] = (await lockRecentCodes(tx, contact)).codes;
  const alive =
    latest?.codeHash && latest.wrongTries < WRONG_TRIES && tx.now() < latest.createdAt + LIFETIME;
  if (!alive) return false;

  const right = latest.codeHash === tx.keyedHash(latest.id, code);
  await tx.db
    .updateTable('signInCodes')
    .set(right ? { codeHash: null } : { wrongTries: latest.wrongTries + 1 })
    .where('id', '=', latest.id)
    .execute();
  return right;
}

export const pruneCodes = (tx) =>
  deleteSome(tx, 'signInCodes', ['id'], ['createdAt', '<=', tx.now() - HOUR]);
