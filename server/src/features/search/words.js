// A substring needs a scan of every listing, so the aim here is one scan for a whole search.
import { sql } from 'kysely';

/** A word that none of this many listings has is taken to be rare. */
const SAMPLE = 300;

async function wordsMissingFrom(ctx, listings, words) {
  if (words.length === 0) return [];
  const checks = words.map(({ token }, index) =>
    sql`exists (select 1 from ${listings} where ${ctx.contains('words', token)})`.as(
      `word${index}`,
    ),
  );
  const found = await ctx.db.selectNoFrom(checks).executeTakeFirst();
  return words.filter((_, index) => !found[`word${index}`]);
}

async function idsWith(ctx, { token }) {
  const rows = await ctx.db
    .selectFrom('listings')
    .select('id')
    .where(ctx.contains('words', token))
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Spends the scan on a rare word, if there is one: `among` is then the few listings that have it.
 * `unmatched()` gives the words that no listing has, which can only be rare ones.
 */
export async function narrowDown(ctx, words) {
  const sample = sql`(select words from listings limit ${sql.lit(SAMPLE)}) as sample`;
  const [rare, ...otherRare] = await wordsMissingFrom(ctx, sample, words);
  const among = rare && (await idsWith(ctx, rare));
  return {
    among,
    async unmatched() {
      const others = await wordsMissingFrom(ctx, sql`listings`, otherRare);
      return [...(among?.length === 0 ? [rare] : []), ...others].map(({ typed }) => typed);
    },
  };
}
