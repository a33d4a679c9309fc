import formbody from '@fastify/formbody';
import { z } from 'zod';
import { id, paging } from '#rules/inputs/fields.js';
import { dealInput, purchaseInput, redemptionInput } from '#rules/inputs/tickets.js';
import { listOf } from '../../http/replies.js';
import { pay } from './checkout.js';
import { opensCheckout } from './checkoutLink.js';
import { checkoutPage, unknownCheckoutPage } from './checkoutPage.js';
import { createDeal, stopDeal } from './deals.js';
import { buy, cancelPurchase, refundPurchase } from './purchases.js';
import { dealsOnSale, dealsWithSales, findPurchase, ownPurchase, visibleDeal } from './queries.js';
import { redeem } from './redemptions.js';
import { deal, purchase } from './replies.js';

/** A call on the checkout's address. It answers with the page for whatever `act` leaves. */
const checkoutRoute = ({ act = (_ctx, found) => found, ...route }) => ({
  ...route,
  access: 'anyone',
  replies: { 200: { content: { 'text/html': { schema: z.string() } } } },
  async handle(ctx, { params, body }, reply) {
    const found =
      ctx.payments && opensCheckout(ctx, params) && (await findPurchase(ctx, params.id));
    const page = found ? checkoutPage(await act(ctx, found, body)) : unknownCheckoutPage;
    reply.code(found ? 200 : 404).type('text/html; charset=utf-8');
    return page;
  },
});

export const routes = [
  {
    call: 'GET /deals',
    summary: 'The deals on sale, newest first, sold out or not',
    query: z.object({ restaurantId: id.optional(), ...paging }),
    replies: { 200: listOf(deal) },
    handle: (ctx, { query }) => dealsOnSale(ctx, query),
  },
  {
    call: 'GET /deals/:id',
    summary: 'A deal, with the stock that is left',
    replies: { 200: deal },
    handle: (ctx, { user, params }) => visibleDeal(ctx, user, params.id),
  },
  {
    call: 'GET /restaurants/:id/deals',
    summary: "A restaurant's deals with their sales, and whether this server sells tickets",
    access: 'staff',
    query: z.object(paging),
    replies: {
      200: listOf(deal.extend({ sold: z.int(), redeemed: z.int() })).extend({
        selling: z.boolean(),
      }),
    },
    handle: (ctx, { params, query }) => dealsWithSales(ctx, { ...query, restaurantId: params.id }),
  },
  {
    call: 'POST /restaurants/:id/deals',
    summary: 'Offer one of the programs below its original price',
    access: 'staff',
    body: dealInput,
    replies: { 201: deal },
    write: (tx, { params, body }) => createDeal(tx, params.id, body),
  },
  {
    call: 'POST /deals/:id/stop',
    summary: 'Stop selling a deal; its paid tickets stay valid',
    replies: { 200: deal },
    write: (tx, { user, params }) => stopDeal(tx, user, params.id),
  },
  {
    call: 'POST /purchases',
    summary: 'Hold a ticket for checkout; 200 when one is held already, 409 sold_out',
    body: purchaseInput,
    replies: { 200: purchase, 201: purchase },
    async write(tx, { user, body }, reply) {
      const answer = await buy(tx, user, body.dealId);
      if (answer.created) reply.code(201);
      return answer.purchase;
    },
  },
  {
    call: 'GET /purchases/:id',
    summary: 'A purchase, for its diner',
    replies: { 200: purchase },
    handle: (ctx, { user, params }) => ownPurchase(ctx, user, params.id),
  },
  {
    call: 'POST /purchases/:id/cancel',
    summary: 'Give up a purchase that has not been paid for',
    replies: { 200: purchase },
    write: (tx, { user, params }) => cancelPurchase(tx, user, params.id),
  },
  {
    call: 'POST /purchases/:id/refund',
    summary: 'Refund a paid ticket that is neither used nor expired',
    replies: { 200: purchase },
    write: (tx, { user, params }) => refundPurchase(tx, user, params.id),
  },
  checkoutRoute({
    call: 'GET /checkout/:id/:key',
    summary: "The page at a purchase's checkoutUrl",
  }),
  checkoutRoute({
    call: 'POST /checkout/:id/:key',
    summary: "The checkout page's form",
    parser: formbody,
    body: z.object({ outcome: z.enum(['paid', 'declined']) }),
    options: { schema: { consumes: ['application/x-www-form-urlencoded'] } },
    act: pay,
  }),
  {
    call: 'POST /redemptions',
    summary: "Redeem one of your restaurant's codes; 409 already_used, 404 unknown_code",
    body: redemptionInput,
    replies: { 200: purchase.extend({ nickname: z.string().nullable() }) },
    async write(tx, { user, body }, reply) {
      const ticket = await redeem(tx, user, body.code);
      if (!ticket) reply.code(404);
      return ticket ?? { code: 'unknown_code', message: 'No ticket of yours has that code' };
    },
  },
];
