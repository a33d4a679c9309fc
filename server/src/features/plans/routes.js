import { z } from 'zod';
import { alert } from '../alerts/replies.js';
import { alertPlans } from '../alerts/service.js';
import { booking } from '../bookings/replies.js';
import { bookingPlans } from '../bookings/service.js';

export const routes = [
  {
    call: 'GET /me/plans',
    summary: 'What is current or has recently ended, in every state',
    replies: {
      200: z.object({
        bookings: z.array(booking),
        waitlistEntries: z.array(z.never()).default([]),
        purchases: z.array(z.never()).default([]),
        alerts: z.array(alert),
      }),
    },
    handle: async (ctx, { user }) => ({
      bookings: await bookingPlans(ctx, user),
      alerts: await alertPlans(ctx, user),
    }),
  },
];
