import { sql } from 'kysely';
import { SECOND } from '#rules/koreaTime.js';
import { deleteSome } from '../../db/deleteSome.js';
import { queued, rowOf } from '../../db/queryBuilder.js';
import { newId } from '../../db/store.js';

export { described, notificationRows } from './queries.js';
export { queueRelays, sendRelays } from './relay.js';

const RELAY_AFTER = 5 * SECOND;
const NOTICES_PRUNED_AT_ONCE = 100;

const insertNotice = queued(({ db }, $) =>
  db.insertInto('notices').values(rowOf($, ['id', 'kind', 'expiresAt', 'relayAt'])),
);

const insertNotifications = queued(
  (tx, $) => sql`
    insert into notifications ("noticeId", "userId", "subjectId")
    select ${$.id}, key, value from ${tx.entriesOf($.subjects)}
  `,
);

/**
 * Stores a notification for each recipient in the caller's transaction, to be sent on commit.
 *
 * A `kind` has a `name`, the user's `setting` that turns it off, and `describe(ctx, subjectIds)`,
 * which gives `[subjectId, fields]` for those still worth sending. With `relay`, one that nobody
 * sees also goes by text or e-mail.
 *
 * A recipient is `{userId, subjectId, own, shared}`, the last two being its fields as they stand,
 * so that this server can send them without reading anything back.
 */
export function notify(tx, kind, recipients, { expiresAt }) {
  const id = newId();
  const relayAt = kind.relay ? tx.now() + RELAY_AFTER : null;
  insertNotice(tx, { id, kind: kind.name, expiresAt, relayAt });

  const subjects = Object.fromEntries(recipients.map((each) => [each.userId, each.subjectId]));
  insertNotifications(tx, { id, subjects: JSON.stringify(subjects) });
  tx.publish('notice', id, { kind: kind.name, recipients });
}

/** An acknowledged notification has done its job, so it goes. */
export const acknowledge = (tx, noticeId, userIds) =>
  tx.db
    .deleteFrom('notifications')
    .where('noticeId', '=', noticeId)
    .where(tx.oneOf('userId', userIds))
    .execute();

export async function removeNotificationsOf(tx, userId) {
  for (const table of ['notifications', 'outbox']) {
    await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}

/** Deletes some of what has expired, a notice after its rows, and says whether there was any. */
export async function pruneNotifications(tx) {
  const expired = await tx.db
    .selectFrom('notices')
    .select('id')
    .where('expiresAt', '<=', tx.now())
    .orderBy('expiresAt')
    .limit(NOTICES_PRUNED_AT_ONCE)
    .execute();
  const ids = expired.map(({ id }) => id);
  for (const table of ['notifications', 'outbox']) {
    if (await deleteSome(tx, table, ['noticeId', 'userId'], [tx.oneOf('noticeId', ids)]))
      return true;
  }
  return deleteSome(tx, 'notices', ['id'], [tx.oneOf('id', ids)]);
}

const DATE_FORMAT = { month: 'short', day: 'numeric', weekday: 'short' };
const TIME_FORMAT = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const formatIn = (locale) =>
  new Intl.DateTimeFormat(locale, { ...DATE_FORMAT, ...TIME_FORMAT, timeZone: 'Asia/Seoul' });
const FORMATS = { en: formatIn('en-GB'), ko: formatIn('ko') };

/** An instant as a text or e-mail gives it, in Korea time. */
export const writtenTime = (instant, language) => FORMATS[language].format(instant);
