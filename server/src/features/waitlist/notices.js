import { LAPSE_AFTER, WAITLIST } from '#rules/waitlist.js';
import { notify } from '../notifications/service.js';
import { entryRows, toEntry } from './queries.js';

const fieldsOf = (entry, restaurant) => ({
  restaurantId: restaurant.id,
  restaurantName: restaurant.name,
  entryId: entry.id,
  partySize: entry.partySize,
  calledAt: entry.calledAt && new Date(entry.calledAt).toISOString(),
});

/** A notification that is worth sending for as long as its entry is in this `state`. */
const kindFor = (name, state) => ({
  name,
  setting: 'notifyWaitlist',
  async describe(ctx, entryIds) {
    const rows = await entryRows(ctx).where(ctx.oneOf('waitlistEntries.id', entryIds)).execute();
    return rows
      .map((row) => toEntry(row, ctx.now()))
      .filter((entry) => entry.state === state)
      .map((entry) => [entry.id, fieldsOf(entry, entry.restaurant)]);
  },
});

const CALL_WORDING = {
  en: ({ restaurantName, partySize, link }) => ({
    subject: `It's your turn at ${restaurantName}`,
    text: `It's your turn at ${restaurantName}, party of ${partySize}. Please come within ${WAITLIST.skipAfterMinutes} minutes: ${link}`,
  }),
  ko: ({ restaurantName, partySize, link }) => ({
    subject: `${restaurantName} 입장할 차례예요`,
    text: `[빈자리] ${restaurantName} ${partySize}명 입장할 차례예요. ${WAITLIST.skipAfterMinutes}분 안에 와 주세요: ${link}`,
  }),
};

export const waitlistKinds = {
  waitlistCalled: {
    ...kindFor('waitlistCalled', 'called'),
    relay: {
      // A call that is over is not described at all.
      isStillTrue: () => true,
      compose: (fields, { language, publicUrl }) =>
        CALL_WORDING[language]({
          ...fields,
          link: `${publicUrl}/waitlist-entries/${fields.entryId}`,
        }),
    },
  },
  waitlistSkipped: kindFor('waitlistSkipped', 'skipped'),
  waitlistCancelled: kindFor('waitlistCancelled', 'cancelled'),
};

export function tell(tx, kind, restaurant, entries) {
  const recipients = entries.map((entry) => ({
    userId: entry.userId,
    subjectId: entry.id,
    own: fieldsOf(entry, restaurant),
  }));
  notify(tx, kind, recipients, { expiresAt: tx.now() + LAPSE_AFTER });
}
