/** A live restaurant whose queue is open, with `waiting` parties already in `parties`. */
export async function openQueue(server, { waiting = 0, ...profile } = {}) {
  const place = await server.restaurant(profile);
  const path = `/restaurants/${place.id}/waitlist`;
  const setOpen = (open) => place.staff.put(path, { open });
  const request = (fields) => ({ restaurantId: place.id, partySize: 2, ...fields });

  /** Puts a diner in the queue. The result is that diner, with their `entry` and its calls. */
  async function join(person, fields) {
    const diner = person ?? (await server.diner());
    const entry = await diner.post('/waitlist-entries', request(fields));
    const url = `/waitlist-entries/${entry.id}`;
    return {
      ...diner,
      entry,
      url,
      read: () => diner.get(url),
      postpone: (places) => diner.post(`${url}/postpone`, { places }),
      leave: () => diner.post(`${url}/cancel`),
    };
  }

  await setOpen(true);
  const parties = [];
  while (parties.length < waiting) parties.push(await join());

  return {
    ...place,
    path,
    parties,
    setOpen,
    request,
    join,
    /** "201", or "STATUS code". */
    tryToJoin: (diner, fields) => diner.refused('POST', '/waitlist-entries', request(fields)),
    callNext: () => place.staff.post(`${path}/call-next`),
    seat: ({ url }) => place.staff.post(`${url}/seat`),
    skip: ({ url }) => place.staff.post(`${url}/skip`),
    entries: async () => (await place.staff.get(`${path}/entries?limit=100`)).items,
  };
}
