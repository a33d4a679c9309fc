// Everything that the features plug into the server.
import { pruneIdempotencyKeys } from '../http/idempotency.js';
import { routes as accounts } from './accounts/routes.js';
import { pruneCodes } from './accounts/service.js';
import { routes as alerts } from './alerts/routes.js';
import { seatOpened } from './alerts/seatOpened.js';
import { routes as approvals } from './approvals/routes.js';
import { bookingCancelled } from './bookings/bookingCancelled.js';
import { routes as bookings } from './bookings/routes.js';
import { routes as collections } from './collections/routes.js';
import { routes as deletion } from './deletion/routes.js';
import { routes as health } from './health/routes.js';
import { pruneNotifications, queueRelays, sendRelays } from './notifications/service.js';
import { routes as people } from './people/routes.js';
import { routes as photos } from './photos/routes.js';
import { prunePhotos } from './photos/service.js';
import { routes as plans } from './plans/routes.js';
import { pruneQuotas } from './quotas/service.js';
import { routes as restaurants } from './restaurants/routes.js';
import { routes as reviews } from './reviews/routes.js';
import { routes as saves } from './saves/routes.js';
import { deskFeedSource } from './schedule/feed.js';
import { routes as schedule } from './schedule/routes.js';
import { routes as search } from './search/routes.js';
import { slotsFeedSource } from './slots/feed.js';
import { routes as slots } from './slots/routes.js';
import { ticketJobs } from './tickets/jobs.js';
import { routes as tickets } from './tickets/routes.js';
import { queueFeedSource } from './waitlist/feed.js';
import { waitlistJobs } from './waitlist/jobs.js';
import { waitlistKinds } from './waitlist/notices.js';
import { routes as waitlist } from './waitlist/routes.js';

export const routes = [
  ...health,
  ...accounts,
  ...deletion,
  ...plans,
  ...restaurants,
  ...approvals,
  ...photos,
  ...slots,
  ...schedule,
  ...bookings,
  ...alerts,
  ...search,
  ...saves,
  ...collections,
  ...waitlist,
  ...tickets,
  ...reviews,
  ...people,
];

export const notificationKinds = { seatOpened, bookingCancelled, ...waitlistKinds };

export const feedSources = { slots: slotsFeedSource, desk: deskFeedSource, queue: queueFeedSource };

const EVERY_SECOND = '* * * * * *';
const pruners = [pruneNotifications, pruneIdempotencyKeys, pruneCodes, pruneQuotas];

// Each channel is a job of its own, so a failing text gateway holds up no e-mail.
const sending = (channel) => ({
  pattern: EVERY_SECOND,
  run: (ctx, signal) => sendRelays(ctx, notificationKinds, channel, signal),
});

export const jobsFor = (push) => ({
  queueRelays: {
    pattern: EVERY_SECOND,
    async run(ctx) {
      await push.flushAcknowledgements();
      await queueRelays(ctx, notificationKinds);
    },
  },
  sendTexts: sending('text'),
  sendMail: sending('mail'),
  ...waitlistJobs,
  ...ticketJobs,
  prunePhotos: { pattern: '*/10 * * * *', run: prunePhotos },
  prune: {
    pattern: '*/10 * * * *',
    async run(ctx, signal) {
      for (const prune of pruners) {
        let more = true;
        while (more && !signal.aborted) more = await ctx.transaction(prune);
      }
    },
  },
});
