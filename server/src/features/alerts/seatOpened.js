import { toInstant } from '#rules/koreaTime.js';
import { writtenTime } from '../notifications/service.js';
import { alertRows, toAlert } from './queries.js';

export const seatFields = (restaurant, slot, seat) => ({
  restaurantId: restaurant.id,
  restaurantName: restaurant.name,
  slotId: slot.id,
  start: new Date(slot.start).toISOString(),
  tableType: slot.tableType,
  seat,
});

const WORDING = {
  en: ({ restaurantName, when, partySize, link }) => ({
    subject: `A seat just opened at ${restaurantName}`,
    text: `A seat just opened at ${restaurantName}: ${when}, party of ${partySize}. The first to book gets it: ${link}`,
  }),
  ko: ({ restaurantName, when, partySize, link }) => ({
    subject: `${restaurantName}에 빈자리가 났어요`,
    text: `[빈자리] ${restaurantName} ${when} ${partySize}명 자리가 났어요. 먼저 예약하는 분의 자리예요: ${link}`,
  }),
};

/** The notification whose subject is a fired alert. It is dropped once its slot starts. */
export const seatOpened = {
  name: 'seatOpened',
  setting: 'notifySeats',

  async describe(ctx, alertIds) {
    const rows = await alertRows(ctx).where(ctx.oneOf('alerts.id', alertIds)).execute();
    const now = ctx.now();
    return rows
      .filter(({ start }) => start > now)
      .map((row) => {
        const { id, restaurant, slot, seat, partySize } = toAlert(row, now);
        return [id, { ...seatFields(restaurant, slot, seat), alertId: id, partySize }];
      });
  },

  relay: {
    isStillTrue: ({ seat }) => seat === 'free',
    compose: (fields, { language, publicUrl }) =>
      WORDING[language]({
        ...fields,
        when: writtenTime(toInstant(fields.start), language),
        link: `${publicUrl}/alerts/${fields.alertId}`,
      }),
  },
};
