import { useQuery } from '@tanstack/react-query';
import { CONTACT_LIMITS } from '#rules/people.js';
import { readKey } from '../../../services/cache';
import { hashContacts } from '../../../services/contacts';
import { http } from '../../../services/http';

const PATH = '/contact-matches';

async function matchContacts({ signal }) {
  const unsent = await hashContacts();
  const items = [];
  while (unsent.length > 0) {
    const hashes = unsent.splice(0, CONTACT_LIMITS.perMatch);
    items.push(...(await http.post(PATH, { hashes }, { signal })).data.items);
  }
  return { items };
}

/** Matching is rationed, so the answer is kept, and only pulling to refresh asks again. */
export const useFriends = () =>
  useQuery({ queryKey: readKey(PATH), queryFn: matchContacts, staleTime: 'static' });
