import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queued } from '../src/db/queryBuilder.js';
import { rowsOf, startServer } from './support/server.js';

const addQuota = queued(({ db }, $) =>
  db.insertInto('quotas').values({ name: $.name, date: '2030-01-07', used: 0 }),
);

test('a queued write is seen by the next statement, and stored with the commit', async (t) => {
  const server = await startServer(t);
  const seen = await server.ctx.transaction(async (tx) => {
    addQuota(tx, { name: 'first' });
    const rows = await rowsOf({ ctx: tx }, 'quotas');
    addQuota(tx, { name: 'last' });
    return rows;
  });
  assert.equal(seen.length, 1);
  assert.equal((await rowsOf(server, 'quotas')).length, 2);
});

for (const [when, after] of [
  ['just before the commit', () => {}],
  ['before a read', (tx) => rowsOf({ ctx: tx }, 'quotas')],
]) {
  test(`a queued write that fails ${when} undoes its transaction, and is named as the cause`, async (t) => {
    const server = await startServer(t);
    let heard = 0;
    server.ctx.events.on('tried', () => heard++);
    const failing = server.ctx.transaction(async (tx) => {
      tx.publish('tried');
      addQuota(tx, { name: 'twice' });
      addQuota(tx, { name: 'twice' });
      await after(tx);
    });

    await assert.rejects(failing, /unique constraint/i);
    assert.equal(heard, 0);
    await server.ctx.transaction(async (tx) => addQuota(tx, { name: 'later' }));
    assert.deepEqual(
      (await rowsOf(server, 'quotas')).map(({ name }) => name),
      ['later'],
    );
  });
}
