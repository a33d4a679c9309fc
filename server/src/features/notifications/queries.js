/** The notifications that nobody has acknowledged yet, to narrow further. */
export const notificationRows = (ctx) =>
  ctx.db
    .selectFrom('notifications')
    .innerJoin('notices', 'notices.id', 'notifications.noticeId')
    .selectAll('notifications')
    .select('notices.kind')
    .where('notices.expiresAt', '>', ctx.now());

/** Adds each row's `fields` as they stand now, and leaves out the rows that no longer matter. */
export async function described(ctx, kinds, rows) {
  const fieldsByKind = new Map();
  for (const name of new Set(rows.map(({ kind }) => kind))) {
    const subjectIds = rows.filter(({ kind }) => kind === name).map(({ subjectId }) => subjectId);
    fieldsByKind.set(name, new Map(await kinds[name].describe(ctx, subjectIds)));
  }
  return rows
    .map((row) => ({ ...row, fields: fieldsByKind.get(row.kind).get(row.subjectId) }))
    .filter(({ fields }) => fields);
}
