import { koreaDate, koreaTime, MINUTE } from '#rules/koreaTime.js';

export const REVIEW = { stars: 5, text: 'Lovely fish, and kind people.' };

const slotsAdded = new WeakMap();

/** A booking later today, each in a slot of its own. */
export async function bookToday(server, place, diner) {
  slotsAdded.set(place, (slotsAdded.get(place) ?? 0) + 1);
  const start = server.clock.now() + slotsAdded.get(place) * MINUTE;
  return diner.book(await place.addSlot({ date: koreaDate(start), time: koreaTime(start) }));
}

/** A booking that the staff have marked visited, as the field that names it in a review. */
export async function visit(server, place, diner) {
  const { id } = await bookToday(server, place, diner);
  await place.staff.post(`/bookings/${id}/visit`);
  return { bookingId: id };
}

export const reviewVisit = async (server, place, diner, content) =>
  diner.post('/reviews', { ...(await visit(server, place, diner)), ...REVIEW, ...content });

/** Every item of a list, read `limit` at a time. */
export async function allPages(person, path, limit) {
  const items = [];
  let cursor = null;
  do {
    const page = await person.get(`${path}?limit=${limit}${cursor ? `&cursor=${cursor}` : ''}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
