import { usePlans, useRead, useWrite } from '../../../hooks';
import { asPlan } from '../shared/requests';

/** An entry comes from My plans, which is live and kept offline. One that is not there is fetched. */
export function useEntry(id) {
  const plans = usePlans();
  const listed = plans.data?.waitlistEntries.find((entry) => entry.id === id);
  const query = useRead(`/waitlist-entries/${id}`, { enabled: !listed, dated: true });
  return listed ? asPlan(plans, listed) : asPlan(query);
}

export const usePostpone = (id, options) =>
  useWrite((places) => ({ url: `/waitlist-entries/${id}/postpone`, data: { places } }), options);
