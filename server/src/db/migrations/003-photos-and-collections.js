import { sql } from 'kysely';

export async function up(db, { key }) {
  const statements = [
    // A photo with no user is on its way out: nobody can attach it any more.
    sql`create table photos (
      id ${key} primary key,
      "userId" ${key} references users,
      uses integer not null default 0 check (uses >= 0),
      "touchedAt" bigint not null
    )`,
    sql`create index photos_unused on photos ("userId") where uses = 0`,
    sql`create table collections (
      id ${key} primary key,
      title text not null,
      purpose text not null,
      "restaurantIds" text not null
    )`,
  ];
  for (const statement of statements) await statement.execute(db);
}
