import { deskFeed } from '#rules/feeds.js';
import { koreaDate } from '#rules/koreaTime.js';
import { isPastValidity, TICKET_LIMITS } from '#rules/tickets.js';
import { newId } from '../../db/store.js';
import { conflict, forbidden, invalidField } from '../../errors.js';
import { lockRestaurant } from '../restaurants/service.js';
import { findDeal, isOpen, visibleDeal } from './queries.js';

export const openDealsOf = (ctx, restaurantId) =>
  ctx.db
    .selectFrom('deals')
    .select('id')
    .where('restaurantId', '=', restaurantId)
    .where(isOpen(koreaDate(ctx.now())))
    .execute();

export async function createDeal(tx, restaurantId, input) {
  if (isPastValidity(input, tx.now())) {
    throw invalidField('validTo', 'That day has passed', 'validity_passed');
  }
  await lockRestaurant(tx, restaurantId);
  const program = await tx.db
    .selectFrom('programs')
    .select('id')
    .where('id', '=', input.programId)
    .where('restaurantId', '=', restaurantId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!program) throw invalidField('programId', 'Use one of your programs', 'not_your_program');
  if ((await openDealsOf(tx, restaurantId)).length >= TICKET_LIMITS.openDeals) {
    throw conflict('deal_limit', `A restaurant has at most ${TICKET_LIMITS.openDeals} open deals`);
  }

  const id = newId();
  await tx.db
    .insertInto('deals')
    .values({ ...input, id, restaurantId, createdAt: tx.now() })
    .execute();
  tx.changed(deskFeed(restaurantId));
  return findDeal(tx, id);
}

/** Nothing more is sold. Tickets that are paid for stay valid. */
export async function stopDeal(tx, user, id) {
  const { restaurantId } = await visibleDeal(tx, user, id);
  if (restaurantId !== user.restaurantId)
    throw forbidden("Only this restaurant's staff may do that");
  await lockRestaurant(tx, restaurantId);
  await tx.db
    .updateTable('deals')
    .set({ stoppedAt: tx.now() })
    .where('id', '=', id)
    .where('stoppedAt', 'is', null)
    .execute();
  tx.changed(deskFeed(restaurantId));
  return findDeal(tx, id);
}
