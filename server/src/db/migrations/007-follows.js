import { sql } from 'kysely';

export async function up(db, { key, keyedTableEnd }) {
  const statements = [
    sql`create table follows (
      "followerId" ${key} not null references users,
      "followeeId" ${key} not null references users,
      "createdAt" bigint not null,
      primary key ("followerId", "followeeId"),
      check ("followerId" <> "followeeId")
    ) ${keyedTableEnd}`,
    sql`create index follows_by_followee on follows ("followeeId", "createdAt", "followerId")`,
    sql`create index follows_by_follower on follows ("followerId", "createdAt", "followeeId")`,
  ];
  for (const statement of statements) await statement.execute(db);
}
