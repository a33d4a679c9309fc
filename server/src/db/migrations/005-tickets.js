import { sql } from 'kysely';

export async function up(db, { key }) {
  const statements = [
    sql`create table deals (
      id ${key} primary key,
      "restaurantId" ${key} not null references restaurants,
      "programId" ${key} not null references programs,
      "originalKrw" integer not null,
      "priceKrw" integer not null,
      stock integer not null check (stock >= 0),
      "validFrom" ${key} not null,
      "validTo" ${key} not null,
      "createdAt" bigint not null,
      "stoppedAt" bigint,
      check ("priceKrw" < "originalKrw"),
      check ("validFrom" <= "validTo")
    )`,
    sql`create index deals_by_restaurant on deals ("restaurantId", id)`,

    sql`create table purchases (
      id ${key} primary key,
      "userId" ${key} not null references users,
      "dealId" ${key} not null references deals,
      "restaurantId" ${key} not null references restaurants,
      "programName" text not null,
      "programDescription" text not null,
      "amountKrw" integer not null,
      state text not null check (state in ('pending', 'paid', 'redeemed', 'refunded', 'expired')),
      reason text,
      "paymentRef" text,
      code ${key} unique,
      "createdAt" bigint not null,
      "holdEndsAt" bigint not null,
      "paidAt" bigint,
      "endedAt" bigint,
      check ((code is null) = (state in ('pending', 'expired')))
    )`,
    sql`create unique index purchases_held on purchases ("dealId", "userId")
      where state = 'pending'`,
    sql`create index purchases_by_user on purchases ("userId")`,
    sql`create index purchases_by_deal on purchases ("dealId", state, "holdEndsAt")`,

    // What the payment processor has yet to be told.
    sql`create table "paymentOrders" (
      id ${key} primary key,
      action text not null check (action in ('capture', 'release', 'refund')),
      "paymentRef" text not null,
      "amountKrw" integer not null
    )`,
    sql`create table "wrongTicketCodes" (
      "restaurantId" ${key} primary key references restaurants,
      since bigint not null,
      tries integer not null
    )`,
  ];
  for (const statement of statements) await statement.execute(db);
}
