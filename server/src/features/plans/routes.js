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

export const routes = [
  {
    call: 'GET /me/plans',
    summary: 'What is current or has recently ended, in every state',
    replies: {
      200: z.object({
        bookings: z.array(booking),
        waitlistEntries: z.array(waitlistEntry),
        purchases: z.array(purchase),
        alerts: z.array(alert),
        reviews: z.array(visitReview),
      }),
    },
    handle: async (ctx, { user }) => ({
      bookings: await bookingPlans(ctx, user),
      waitlistEntries: await waitlistPlans(ctx, user),
      purchases: await purchasePlans(ctx, user),
      alerts: await alertPlans(ctx, user),
      reviews: await reviewsOfRecentVisits(ctx, user),
    }),
  },
];
