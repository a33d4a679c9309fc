import { sql } from 'kysely';

// Instants are epoch milliseconds, booleans 0 or 1, and lists JSON text.
export async function up(db, { key, keyedTableEnd, updatedTableEnd }) {
  const statements = [
    sql`create table restaurants (
      id ${key} primary key,
      name text not null,
      status text not null check (status in ('pending', 'live', 'hidden')),
      region text not null,
      address text not null,
      lat double precision not null,
      lng double precision not null,
      cuisine text not null,
      "priceBand" integer not null check ("priceBand" between 1 and 4),
      "tableTypes" text not null default '[]',
      amenities text not null default '[]',
      purposes text not null default '[]',
      valet integer not null default 0,
      corkage text not null default 'none',
      "corkageFeeKrw" integer,
      "bestDishes" text not null default '[]',
      photos text not null default '[]',
      hours text not null default '[]',
      "waitlistOpen" integer not null default 0,
      "avgSeatMinutes" integer not null default 10,
      "ratingAvg" double precision not null default 0,
      "reviewCount" integer not null default 0,
      "createdAt" bigint not null
    )`,
    sql`create index restaurants_by_rating on restaurants (status, "ratingAvg" desc, id)`,
    sql`create index restaurants_unlisted on restaurants (status, id) where status <> 'live'`,
    sql`create table programs (
      id ${key} primary key,
      "restaurantId" ${key} not null references restaurants,
      name text not null,
      "priceKrw" integer not null,
      description text not null,
      "deletedAt" bigint
    )`,
    sql`create index programs_by_restaurant on programs ("restaurantId")`,

    sql`create table users (
      id ${key} primary key,
      role text not null check (role in ('diner', 'staff', 'operator')),
      nickname text,
      contact ${key} unique,
      "phoneHash" ${key} unique,
      "avatarUrl" text,
      "restaurantId" ${key} unique references restaurants,
      language text not null,
      "createdAt" bigint not null,
      "deletedAt" bigint
    )`,
    sql`create index users_operators on users (id) where role = 'operator'`,
    sql`create table sessions (
      id ${key} primary key,
      "userId" ${key} not null references users,
      "tokenHash" ${key} not null unique,
      "pushToken" text,
      "createdAt" bigint not null
    )`,
    sql`create index sessions_by_user on sessions ("userId")`,
    sql`create table "signInCodes" (
      id ${key} primary key,
      "contactHash" ${key} not null,
      "codeHash" text,
      "wrongTries" integer not null default 0,
      "createdAt" bigint not null
    )`,
    sql`create index sign_in_codes_by_contact on "signInCodes" ("contactHash", "createdAt")`,
    sql`create table quotas (
      name ${key} not null,
      date ${key} not null,
      used integer not null,
      primary key (date, name)
    ) ${keyedTableEnd}`,
    sql`create table "idempotencyKeys" (
      "userId" ${key} not null,
      key ${key} not null,
      fingerprint text not null,
      answer text not null,
      "createdAt" bigint not null,
      primary key ("userId", key)
    )`,
    sql`create index idempotency_keys_by_age on "idempotencyKeys" ("createdAt")`,

    sql`create table slots (
      id ${key} primary key,
      "restaurantId" ${key} not null references restaurants,
      start bigint not null,
      date ${key} not null,
      "tableType" text not null,
      "capacitySeats" integer not null,
      "bookedSeats" integer not null default 0,
      "deletedAt" bigint,
      check ("bookedSeats" between 0 and "capacitySeats")
    )`,
    sql`create unique index slots_by_start on slots ("restaurantId", start, "tableType")
      where "deletedAt" is null`,
    sql`create table "blockedDates" (
      "restaurantId" ${key} not null references restaurants,
      date ${key} not null,
      primary key ("restaurantId", date)
    ) ${keyedTableEnd}`,
    sql`create table bookings (
      id ${key} primary key,
      "userId" ${key} not null references users,
      "restaurantId" ${key} not null references restaurants,
      "slotId" ${key} not null references slots,
      start bigint not null,
      "partySize" integer not null check ("partySize" > 0),
      state text not null check (state in ('confirmed', 'cancelled', 'visited', 'noShow')),
      "createdAt" bigint not null,
      "cancelledAt" bigint,
      "cancelledBy" text
    )`,
    sql`create unique index bookings_held on bookings ("slotId", "userId")
      where "cancelledAt" is null`,
    sql`create index bookings_by_user on bookings ("userId", start)`,
    sql`create index bookings_by_restaurant on bookings ("restaurantId", start, id)`,

    // A slot's watchers lie together under the primary key, and firing them writes no indexed
    // column and no foreign key. That is most of a release's speed.
    sql`create table alerts (
      id ${key} not null unique,
      "userId" ${key} not null references users,
      "restaurantId" ${key} not null references restaurants,
      "windowStart" bigint not null,
      "windowEnd" bigint not null,
      "partySize" integer not null,
      "tableType" text,
      state text not null check (state in ('active', 'fired', 'cancelled')),
      "slotId" ${key},
      "createdAt" bigint not null,
      "firedAt" bigint,
      primary key ("restaurantId", "windowEnd", id)
    ) ${keyedTableEnd} ${updatedTableEnd}`,
    sql`create index alerts_by_user on alerts ("userId", "windowEnd")`,

    // A notice is one event. It has a notification for each user, until that user acknowledges it.
    sql`create table notices (
      id ${key} primary key,
      kind text not null,
      "expiresAt" bigint not null,
      "relayAt" bigint
    )`,
    sql`create index notices_by_expiry on notices ("expiresAt")`,
    sql`create index notices_to_relay on notices ("relayAt") where "relayAt" is not null`,
    sql`create table notifications (
      "noticeId" ${key} not null,
      "userId" ${key} not null,
      "subjectId" ${key} not null,
      primary key ("noticeId", "userId")
    ) ${keyedTableEnd}`,
    sql`create index notifications_by_user on notifications ("userId")`,
    sql`create table outbox (
      "noticeId" ${key} not null,
      "userId" ${key} not null,
      channel text not null,
      attempts integer not null default 0,
      "dueAt" bigint,
      primary key ("noticeId", "userId")
    ) ${keyedTableEnd}`,
    sql`create index outbox_by_user on outbox ("userId")`,
    sql`create index outbox_due on outbox (channel, "dueAt")`,
  ];
  for (const statement of statements) await statement.execute(db);
}
