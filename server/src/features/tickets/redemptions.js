import { MINUTE } from '#rules/koreaTime.js';
import { isNotYetValid, TICKET_LIMITS } from '#rules/tickets.js';
import { conflict, forbidden, Refusal } from '../../errors.js';
import { lockRestaurant } from '../restaurants/service.js';
import { refuseIfSpent } from './purchases.js';
import { findByCode } from './queries.js';
import { move } from './stock.js';

// Wrong codes are counted in the database, so the limit holds across servers and devices.
async function recentWrongCodes(tx, restaurantId) {
  const recent = await tx.db
    .selectFrom('wrongTicketCodes')
    .select(['since', 'tries'])
    .where('restaurantId', '=', restaurantId)
    .where('since', '>', tx.now() - MINUTE)
    .executeTakeFirst();
  return recent ?? { since: tx.now(), tries: 0 };
}

const saveWrongCodes = (tx, restaurantId, record) =>
  tx.db
    .insertInto('wrongTicketCodes')
    .values({ restaurantId, ...record })
    .onConflict((row) => row.column('restaurantId').doUpdateSet(record))
    .execute();

/**
 * Gives the redeemed purchase, or null for a code that is not one of this restaurant's. Throwing
 * for that would roll back its count.
 */
export async function redeem(tx, { restaurantId }, code) {
  if (!restaurantId) throw forbidden('Only staff redeem tickets');
  await lockRestaurant(tx, restaurantId);
  const { since, tries } = await recentWrongCodes(tx, restaurantId);
  if (tries >= TICKET_LIMITS.wrongCodesPerMinute) {
    throw new Refusal(429, 'too_many_guesses', 'Too many unknown codes. Try again in a minute.');
  }

  const ticket = await findByCode(tx, code);
  if (ticket?.restaurantId !== restaurantId) {
    await saveWrongCodes(tx, restaurantId, { since, tries: tries + 1 });
    return null;
  }
  refuseIfSpent(ticket);
  if (ticket.state === 'refunded') throw conflict('ticket_refunded', 'This ticket was refunded');
  if (isNotYetValid(ticket, tx.now())) {
    throw conflict('not_yet_valid', `This ticket is valid from ${ticket.validFrom}`);
  }

  const redeemed = { state: 'redeemed', endedAt: tx.now() };
  await move(tx, ticket, 'paid', redeemed);
  return { ...ticket, ...redeemed };
}
