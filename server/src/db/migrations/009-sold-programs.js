import { sql } from 'kysely';

/** A purchase keeps its program as it was sold, whatever the restaurant makes of it later. */
export async function up(db) {
  for (const column of ['programName', 'programDescription']) {
    await db.schema.alterTable('purchases').addColumn(column, 'text').execute();
  }
  await sql`update purchases set ("programName", "programDescription") = (
    select name, description from programs join deals on deals."programId" = programs.id
    where deals.id = purchases."dealId"
  )`.execute(db);
}
