import { FRIDAY, startPair, TODAY } from './server.js';

export const SELLING = { env: { PAYMENTS: 'stand-in' } };

export const DEAL = {
  originalKrw: 90_000,
  priceKrw: 63_000,
  stock: 3,
  validFrom: TODAY,
  validTo: FRIDAY,
};

export const addProgram = (place, name = 'Lunch omakase') =>
  place.staff.post(`/restaurants/${place.id}/programs`, {
    name,
    priceKrw: DEAL.originalKrw,
    description: 'Twelve pieces, with soup and dessert.',
  });

/** Posts the checkout page's form, as a browser does. Gives the page that comes back. */
export async function checkOut({ checkoutUrl }, outcome = 'paid') {
  const body = new URLSearchParams({ outcome });
  const response = await fetch(checkoutUrl, { method: 'POST', body });
  return { status: response.status, text: await response.text() };
}

/** A purchase's state, followed by its reason if it has one. */
export async function standingOf(diner, { id }) {
  const { state, reason } = await diner.get(`/purchases/${id}`);
  return reason ? `${state} ${reason}` : state;
}

/** A deal that is valid from today until Friday, and the ways to buy it. */
export async function addDeal(place, { programName, ...changes } = {}) {
  const { id: programId } = await addProgram(place, programName);
  const input = { ...DEAL, programId, ...changes };
  const { id } = await place.staff.post(`/restaurants/${place.id}/deals`, input);
  const hold = (diner) => diner.post('/purchases', { dealId: id });
  return {
    id,
    hold,
    tryToHold: (diner) => diner.refused('POST', '/purchases', { dealId: id }),
    stock: async () => (await place.staff.get(`/deals/${id}`)).stock,
    async buy(diner) {
      const purchase = await hold(diner);
      await checkOut(purchase);
      return diner.get(`/purchases/${purchase.id}`);
    },
  };
}

export const tryToRedeem = (staff, code) => staff.refused('POST', '/redemptions', { code });

export const tryToRefund = (diner, { id }) => diner.refused('POST', `/purchases/${id}/refund`);

/** A payment processor that keeps books: what it has `reserved`, and what it has `charged`. */
export function recordingProcessor() {
  const books = { reserved: new Map(), charged: new Map(), down: false };
  let payments = 0;
  const order = (apply) => async (payment) => {
    if (books.down) throw new Error('The processor is down');
    apply(payment);
  };
  return {
    books,
    async authorize({ amountKrw, form }) {
      if (form.outcome !== 'paid') return null;
      books.reserved.set(`payment-${++payments}`, amountKrw);
      return `payment-${payments}`;
    },
    capture: order(({ paymentRef, amountKrw }) => {
      if (books.reserved.delete(paymentRef)) books.charged.set(paymentRef, amountKrw);
    }),
    release: order(({ paymentRef }) => books.reserved.delete(paymentRef)),
    refund: order(({ paymentRef }) => books.charged.delete(paymentRef)),
  };
}

/** The amounts that the processor keeps, and those it still reserves, once it has been told all. */
export async function settledBooks(server) {
  await server.runJob('sendPaymentOrders');
  const { charged, reserved } = server.ctx.payments.books;
  return { charged: [...charged.values()], reserved: [...reserved.values()] };
}

/** A deal, a diner, and servers whose processor keeps books. On SQLite `other` is `server`. */
export async function startShop(t, dealChanges, env) {
  const pair = await startPair(t, { env, adapters: { payments: recordingProcessor() } });
  return {
    ...pair,
    deal: await addDeal(pair.place, dealChanges),
    diner: await pair.server.diner(),
  };
}
