export async function up(db) {
  for (const setting of ['notifySeats', 'notifyWaitlist', 'notifyBookings', 'notifyByMessage']) {
    await db.schema
      .alterTable('users')
      .addColumn(setting, 'integer', (column) => column.notNull().defaultTo(1))
      .execute();
  }
}
