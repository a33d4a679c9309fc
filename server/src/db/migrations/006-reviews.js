import { sql } from 'kysely';

export async function up(db, { key }) {
  const statements = [
    // With the sum of the stars beside the count, the rating follows without reading any review.
    sql`alter table restaurants add column "starTotal" integer not null default 0`,
    sql`create table reviews (
      id ${key} primary key,
      "userId" ${key} not null references users,
      "restaurantId" ${key} not null references restaurants,
      "bookingId" ${key} unique references bookings,
      "waitlistEntryId" ${key} unique references "waitlistEntries",
      stars integer not null check (stars between 1 and 5),
      text text not null,
      photos text not null default '[]',
      hidden integer not null default 0,
      "createdAt" bigint not null,
      "editedAt" bigint,
      check (("bookingId" is null) <> ("waitlistEntryId" is null))
    )`,
    sql`create index reviews_by_restaurant on reviews ("restaurantId", hidden, "createdAt", id)`,
    sql`create index reviews_by_user on reviews ("userId", "createdAt", id)`,
    sql`create index reviews_by_age on reviews ("createdAt", id)`,
    sql`create index reviews_hidden on reviews ("createdAt", id) where hidden = 1`,
  ];
  for (const statement of statements) await statement.execute(db);
}
