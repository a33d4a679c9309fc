import { z } from 'zod';
import { alert } from '../alerts/replies.js';
import { alertPlans } from '../alerts/service.js';
import { booking } from '../bookings/replies.js';
import { bookingPlans } from '../bookings/service.js';
import { visitReview } from '../reviews/replies.js';
import { reviewsOfRecentVisits } from '../reviews/service.js';
import { purchase } from '../tickets/replies.js';
import { purchasePlans } from '../tickets/service.js';
import { waitlistEntry } from '../waitlist/replies.js';
import { waitlistPlans } from '../waitlist/service.js';

const reviewed = (visit) => visit.extend({ review: visitReview.optional() });

async function plansOf(ctx, user) {
  const [bookings, entries, purchases, alerts, reviews] = await Promise.all(
    [bookingPlans, waitlistPlans, purchasePlans, alertPlans, reviewsOfRecentVisits].map((read) =>
      read(ctx, user),
    ),
  );
  const byVisit = new Map(reviews.map((each) => [each.bookingId ?? each.waitlistEntryId, each]));
  const withReview = (visit) => ({ ...visit, review: byVisit.get(visit.id) });
  return {
    bookings: bookings.map(withReview),
    waitlistEntries: entries.map(withReview),
    purchases,
    alerts,
  };
}

export const routes = [
  {
    call: 'GET /me/plans',
    summary: 'What is current or has recently ended, in every state',
    replies: {
      200: z.object({
        bookings: z.array(reviewed(booking)),
        waitlistEntries: z.array(reviewed(waitlistEntry)),
        purchases: z.array(purchase),
        alerts: z.array(alert),
      }),
    },
    handle: (ctx, { user }) => plansOf(ctx, user),
  },
];
