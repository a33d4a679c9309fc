import { sql } from 'kysely';

export async function up(db, { key, keyedTableEnd }) {
  const statements = [
    // What search reads of each live restaurant. A substring needs a scan, so the rows are narrow.
    sql`create table listings (
      id ${key} primary key references restaurants,
      "ratingAvg" double precision not null,
      cuisine ${key} not null,
      "priceBand" integer not null,
      "tableTypes" ${key} not null,
      area ${key} not null,
      name ${key} not null,
      words ${key} not null
    )`,
    sql`create index listings_by_rating
      on listings ("ratingAvg" desc, id, cuisine, "priceBand", "tableTypes")`,
    sql`create index listings_by_area on listings (area, "ratingAvg" desc, id)`,
    sql`drop index restaurants_by_rating`,
    // It leaves out the booked seats, so a booking does not have to write to it.
    sql`create index slots_by_date on slots (date, "capacitySeats") where "deletedAt" is null`,

    sql`create table saves (
      "userId" ${key} not null references users,
      "restaurantId" ${key} not null references restaurants,
      "createdAt" bigint not null,
      primary key ("userId", "restaurantId")
    ) ${keyedTableEnd}`,
  ];
  for (const statement of statements) await statement.execute(db);
}
