import { sql } from 'kysely';

const UNSPACED = [
  ['cuisine', 'noodles', '면요리'],
  ['amenities', '%"wheelchair"%', '휠체어이용'],
  ['amenities', '%"kids"%', '아이동반'],
  ['amenities', '%"pets"%', '반려동물동반'],
  ['purposes', '%"family"%', '가족모임'],
];

/** Search also matches the vocabulary's Korean without its spaces, so older listings gain those. */
export async function up(db) {
  for (const [column, pattern, word] of UNSPACED) {
    await sql`
      update listings set words = words || ${` ${word}`}
      where id in (select id from restaurants where ${sql.ref(column)} like ${pattern})
    `.execute(db);
  }
}
