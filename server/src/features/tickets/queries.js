import { sql } from 'kysely';
import { addDays, DAY, koreaDate } from '#rules/koreaTime.js';
import { purchaseStanding } from '#rules/tickets.js';
import { currentAndRecent } from '../../db/currentAndRecent.js';
import { prepared } from '../../db/queryBuilder.js';
import { notFound } from '../../errors.js';
import { keyOfCursor, pageOf } from '../../http/paging.js';
import { checkoutUrl } from './checkoutLink.js';

const RECENT_DAYS = 30;

const withOffer = (query) =>
  query
    .innerJoin('restaurants', 'restaurants.id', 'deals.restaurantId')
    .select([
      'restaurants.name',
      'restaurants.region',
      'restaurants.address',
      'restaurants.photos',
    ]);

// A deal follows its program. A purchase has a copy of these columns, made when it was sold.
const withProgram = (query) =>
  query
    .innerJoin('programs', 'programs.id', 'deals.programId')
    .select(['programs.name as programName', 'programs.description as programDescription']);

const toOffer = ({ name, region, address, photos, programName, programDescription, ...row }) => ({
  ...row,
  restaurant: { id: row.restaurantId, name, region, address, photo: JSON.parse(photos)[0] ?? null },
  program: { id: row.programId, name: programName, description: programDescription },
});

export const isOpen = (today) => sql`(deals."stoppedAt" is null and deals."validTo" >= ${today})`;

const isOffered = (today) => sql`(${isOpen(today)} and restaurants.status = 'live')`;

const countPurchases = (condition) =>
  sql`(select cast(count(*) as integer) from purchases
    where purchases."dealId" = deals.id and ${condition})`;

const clockOf = (ctx) => ({ now: ctx.now(), today: koreaDate(ctx.now()) });

const dealRows = ({ db }, { now, today }) =>
  withProgram(withOffer(db.selectFrom('deals')))
    .selectAll('deals')
    .select([
      'restaurants.status',
      isOffered(today).as('offered'),
      countPurchases(sql`state = 'pending' and "holdEndsAt" <= ${now}`).as('lapsed'),
    ]);

// A lapsed hold counts as stock from that instant, before anything has put it back.
const toDeal = (ctx, row) => ({
  ...toOffer(row),
  stock: row.stock + row.lapsed,
  onSale: Boolean(row.offered && ctx.payments),
});

const readDeal = prepared((ctx, $) => dealRows(ctx, $).where('deals.id', '=', $.id));

export async function findDeal(ctx, id) {
  const [row] = await readDeal(ctx, { id, ...clockOf(ctx) });
  return row && toDeal(ctx, row);
}

const readSale = prepared(({ db }, $) =>
  withProgram(db.selectFrom('deals'))
    .innerJoin('restaurants', 'restaurants.id', 'deals.restaurantId')
    .select(['deals.restaurantId', 'deals.priceKrw', isOffered($.today).as('offered')])
    .where('deals.id', '=', $.id),
);

/** As much of a deal as selling it needs, which is quicker to read under a lock. */
export async function saleOf(ctx, id) {
  const [sale] = await readSale(ctx, { id, ...clockOf(ctx) });
  if (!sale) throw notFound('deal');
  return sale;
}

/** Until a restaurant is approved, only its staff know of its deals. */
export async function visibleDeal(ctx, user, id) {
  const deal = await findDeal(ctx, id);
  const isShown = deal?.status === 'live' || (deal && deal.restaurantId === user.restaurantId);
  if (!isShown && !(await hasBought(ctx, user, id))) throw notFound('deal');
  return deal;
}

// A ticket that was bought before its restaurant was hidden still leads to its deal.
const hasBought = (ctx, user, dealId) =>
  ctx.db
    .selectFrom('purchases')
    .select('id')
    .where('userId', '=', user.id)
    .where('dealId', '=', dealId)
    .limit(1)
    .executeTakeFirst();

async function newestDeals(ctx, rows, { restaurantId, limit, cursor }) {
  let query = rows.orderBy('deals.id', 'desc');
  if (restaurantId) query = query.where('deals.restaurantId', '=', restaurantId);
  if (cursor) query = query.where('deals.id', '<', keyOfCursor(cursor, ['id'])[0]);
  const page = await pageOf(query, limit, ({ id }) => [id]);
  return { ...page, items: page.items.map((row) => toDeal(ctx, row)) };
}

export async function dealsOnSale(ctx, filter) {
  if (!ctx.payments) return { items: [] };
  const clock = clockOf(ctx);
  return newestDeals(ctx, dealRows(ctx, clock).where(isOffered(clock.today)), filter);
}

/** What staff see: their deals in any state, until a month after the last valid day. */
export async function dealsWithSales(ctx, filter) {
  const clock = clockOf(ctx);
  const rows = dealRows(ctx, clock)
    .select([
      countPurchases(sql`state in ('paid', 'redeemed')`).as('sold'),
      countPurchases(sql`state = 'redeemed'`).as('redeemed'),
    ])
    .where('deals.validTo', '>=', addDays(clock.today, -RECENT_DAYS));
  return { ...(await newestDeals(ctx, rows, filter)), selling: Boolean(ctx.payments) };
}

const purchaseRows = ({ db }) =>
  withOffer(db.selectFrom('purchases').innerJoin('deals', 'deals.id', 'purchases.dealId'))
    .innerJoin('users', 'users.id', 'purchases.userId')
    .selectAll('purchases')
    .select(['deals.programId', 'deals.originalKrw', 'deals.validFrom', 'deals.validTo'])
    .select(['users.nickname', 'users.language']);

function toPurchase(ctx, row) {
  const standing = purchaseStanding(row, ctx.now());
  const url = standing.state === 'pending' ? checkoutUrl(ctx, row.id) : null;
  return { ...toOffer(row), ...standing, checkoutUrl: url };
}

function purchaseFinder(column) {
  const read = prepared((ctx, $) => purchaseRows(ctx).where(column, '=', $.value));
  return async (ctx, value) => {
    const [row] = await read(ctx, { value });
    return row && toPurchase(ctx, row);
  };
}

export const findPurchase = purchaseFinder('purchases.id');
export const findByCode = purchaseFinder('purchases.code');

/** A purchase holds its code and its checkout address, so only its diner may read it. */
export async function ownPurchase(ctx, user, id) {
  const purchase = await findPurchase(ctx, id);
  if (purchase?.userId !== user.id) throw notFound('purchase');
  return purchase;
}

const selectPlans = currentAndRecent('purchases', (ctx, $) => ({
  rows: purchaseRows(ctx),
  since: sql`(purchases."createdAt" > ${$.begunSince}
    or (purchases.code is not null and deals."validTo" >= ${$.validSince}))`,
  current: sql`purchases.state in ('pending', 'paid')`,
}));

/** A checkout that came to nothing is listed for a day, and a ticket for a month past its end. */
export async function purchasePlans(ctx, user) {
  const { now, today } = clockOf(ctx);
  const rows = await selectPlans(ctx, {
    userId: user.id,
    begunSince: now - DAY,
    validSince: addDays(today, -RECENT_DAYS),
  });
  return rows.map((row) => toPurchase(ctx, row));
}
