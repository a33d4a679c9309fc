import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/koreaTime.js';
import { rowsOf, startServer } from './support/server.js';

test('a backlog of many batches is pruned in one run, and what is current stays', async (t) => {
  const server = await startServer(t);
  const now = server.clock.now();
  const insert = (table, rows) =>
    server.ctx.transaction(({ db }) => db.insertInto(table).values(rows).execute());
  const many = (rowAt) => Array.from({ length: 450 }, (_, index) => rowAt(String(index)));
  const notice = (id, expiresAt) => ({ id, kind: 'seatOpened', expiresAt });
  const notification = (noticeId, userId) => ({ noticeId, userId, subjectId: userId });

  await insert('notices', [...many((id) => notice(id, now)), notice('current', now + DAY)]);
  await insert('notifications', [
    ...many((id) => notification('7', id)),
    notification('current', '1'),
  ]);
  await insert(
    'quotas',
    many((name) => ({ name, date: '2020-01-01', used: 1 })),
  );
  await server.runJob('prune');

  assert.deepEqual(
    (await rowsOf(server, 'notices')).map(({ id }) => id),
    ['current'],
  );
  assert.deepEqual(await rowsOf(server, 'notifications'), [notification('current', '1')]);
  assert.deepEqual(await rowsOf(server, 'quotas'), []);
});
