import { sql } from 'kysely';

export async function up(db, { key }) {
  const statements = [
    sql`create table "waitlistEntries" (
      id ${key} primary key,
      "userId" ${key} not null references users,
      "restaurantId" ${key} not null references restaurants,
      "partySize" integer not null check ("partySize" > 0),
      seating text,
      seq double precision not null,
      state text not null check (state in ('waiting', 'called', 'seated', 'cancelled', 'skipped')),
      "postponeCount" integer not null default 0,
      "joinedAt" bigint not null,
      "calledAt" bigint,
      "endedAt" bigint,
      "cancelledBy" text,
      check (("endedAt" is null) = (state in ('waiting', 'called')))
    )`,
    sql`create index waitlist_queue on "waitlistEntries" ("restaurantId", seq)
      where "endedAt" is null`,
    sql`create unique index waitlist_held on "waitlistEntries" ("userId", "restaurantId")
      where "endedAt" is null`,
    sql`create index waitlist_by_user on "waitlistEntries" ("userId", "joinedAt")`,
  ];
  for (const statement of statements) await statement.execute(db);
}
