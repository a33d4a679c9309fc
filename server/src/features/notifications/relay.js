import { sql } from 'kysely';
import pLimit from 'p-limit';
import { SECOND } from '#rules/koreaTime.js';
import { NOTIFICATION_SETTINGS } from '#rules/states.js';
import { channelOf, logSendFailure } from '../../adapters/senders.js';
import { ALL_TEXTS, returnToQuota, takeFromQuota } from '../quotas/service.js';
import { described, notificationRows } from './queries.js';

// Nothing can wake a closed app, so a notification that no device has shown is relayed by text or
// e-mail. It waits in the outbox, where a slow gateway holds up no transaction and no push.

const TEXTS_A_NOTICE = 200;
const TEXTS_A_DINER_DAY = 10;
// The rest of the owner's daily cap is kept for sign-in codes.
const SHARE_OF_TEXTS = 0.8;
const RETRY_DELAYS = [2, 10, 30, 120, 600].map((seconds) => seconds * SECOND);
const SENDS_AT_ONCE = 8;
const BATCH = 200;

const takesPush = sql`exists (
  select 1 from sessions where sessions."userId" = users.id and "pushToken" is not null
)`;

/** Who has yet to see this notice, wants to, and would be told something true. Oldest first. */
async function unreached(ctx, kinds, noticeId, userId) {
  const rows = await notificationRows(ctx)
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['contact', 'language', ...NOTIFICATION_SETTINGS])
    .where('noticeId', '=', noticeId)
    .$if(Boolean(userId), (query) => query.where('notifications.userId', '=', userId))
    .where(takesPush)
    .where('notifyByMessage', '=', 1)
    .orderBy('subjectId')
    .execute();
  const current = await described(
    ctx,
    kinds,
    rows.filter((row) => row[kinds[row.kind].setting]),
  );
  return current.filter(({ kind, fields }) => kinds[kind].relay.isStillTrue(fields));
}

const textsTo = (userId) => `texts:${userId}`;

async function withinTextCaps(tx, recipients) {
  const overallCap = Math.ceil(tx.config.smsDailyCap * SHARE_OF_TEXTS);
  const allowed = [];
  for (const recipient of recipients) {
    if (allowed.length === TEXTS_A_NOTICE) break;
    const dinerQuota = textsTo(recipient.userId);
    if (!(await takeFromQuota(tx, dinerQuota, TEXTS_A_DINER_DAY))) continue;
    if (!(await takeFromQuota(tx, ALL_TEXTS, overallCap))) {
      await returnToQuota(tx, dinerQuota);
      break;
    }
    allowed.push(recipient);
  }
  return allowed;
}

async function queueNotice(tx, kinds, noticeId) {
  // Two notices could take the same diners' quotas in opposite orders.
  await tx.lockName('relay');
  const { numUpdatedRows } = await tx.db
    .updateTable('notices')
    .set({ relayAt: null })
    .where('id', '=', noticeId)
    .where('relayAt', 'is not', null)
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) return;

  const recipients = await unreached(tx, kinds, noticeId);
  const by = (channel) =>
    tx.senders[channel] ? recipients.filter(({ contact }) => channelOf(contact) === channel) : [];
  const queued = [...by('mail'), ...(await withinTextCaps(tx, by('text')))];
  const channels = Object.fromEntries(queued.map((each) => [each.userId, channelOf(each.contact)]));
  await sql`
    insert into outbox ("noticeId", "userId", channel, "dueAt")
    select ${noticeId}, key, value, ${tx.now()} from ${tx.entriesOf(JSON.stringify(channels))}
  `.execute(tx.db);
}

/** Moves what is overdue into the outbox. Whichever server gets to a notice first does it. */
export async function queueRelays(ctx, kinds) {
  const overdue = await ctx.db
    .selectFrom('notices')
    .select('id')
    .where('relayAt', '<=', ctx.now())
    .execute();
  for (const { id } of overdue) await ctx.transaction((tx) => queueNotice(tx, kinds, id));
}

/** A text is counted when it is queued, and the seat often goes before its turn comes. */
async function uncountText(tx, userId) {
  await tx.lockName('relay');
  for (const quota of [textsTo(userId), ALL_TEXTS]) await returnToQuota(tx, quota);
}

async function send(ctx, kinds, { noticeId, userId, channel, attempts }) {
  const update = (changes, expectedAttempts) =>
    ctx.transaction((tx) =>
      tx.db
        .updateTable('outbox')
        .set(changes)
        .where((eb) => eb.and({ noticeId, userId, attempts: expectedAttempts }))
        .executeTakeFirstOrThrow(),
    );

  const [recipient] = await unreached(ctx, kinds, noticeId, userId);
  // Claimed before it is sent: if the server dies in between, it goes never rather than twice.
  const claim = await update({ dueAt: null, attempts: attempts + 1 }, attempts);
  if (!claim.numUpdatedRows) return;
  if (!recipient) {
    if (channel === 'text' && attempts === 0)
      await ctx.transaction((tx) => uncountText(tx, userId));
    return;
  }

  const { kind, fields, contact, language } = recipient;
  const message = kinds[kind].relay.compose(fields, { language, publicUrl: ctx.config.publicUrl });
  try {
    await ctx.senders[channel]({ id: `${noticeId}.${userId}`, to: contact, ...message });
  } catch (error) {
    logSendFailure(ctx.log, channel, error);
    const delay = RETRY_DELAYS[attempts];
    if (delay) await update({ dueAt: ctx.now() + delay }, attempts + 1);
  }
}

/** Sends one channel's due messages, until none is left or `signal` aborts. */
export async function sendRelays(ctx, kinds, channel, signal) {
  while (ctx.senders[channel] && !signal.aborted) {
    const due = await ctx.db
      .selectFrom('outbox')
      .innerJoin('notifications', (join) =>
        join
          .onRef('notifications.noticeId', '=', 'outbox.noticeId')
          .onRef('notifications.userId', '=', 'outbox.userId'),
      )
      .selectAll('outbox')
      .where('channel', '=', channel)
      .where('dueAt', '<=', ctx.now())
      .orderBy('dueAt')
      .orderBy('subjectId')
      .limit(BATCH)
      .execute();
    await pLimit(SENDS_AT_ONCE).map(due, (each) => signal.aborted || send(ctx, kinds, each));
    if (due.length < BATCH) return;
  }
}
