import { z } from 'zod';
import { date, paging } from '#rules/inputs/fields.js';
import { firstPage, keyOfCursor } from '../../http/paging.js';
import { listOf } from '../../http/replies.js';
import { visibleRestaurant } from '../restaurants/service.js';
import * as replies from './replies.js';
import { slotGrid } from './service.js';

const keyOf = ({ start, tableType }) => [start, tableType];

function slotsAfter(cursor, slots) {
  const [start, tableType] = keyOfCursor(cursor, ['instant', 'id']);
  return slots.filter((slot) =>
    slot.start === start ? slot.tableType > tableType : slot.start > start,
  );
}

export const routes = [
  {
    call: 'GET /restaurants/:id/slots',
    summary: "A Korean day's bookable slots, full or not; all of them unless `limit` is given",
    query: z.object({ date, ...paging, limit: paging.limit.unwrap().optional() }),
    replies: { 200: listOf(replies.slot) },
    async handle(ctx, { user, params, query: { date, cursor, limit = Infinity } }) {
      const items = await slotGrid(ctx, params.id, date);
      // A grid with slots in it proves that the restaurant is live.
      if (items.length === 0) await visibleRestaurant(ctx, user, params.id);
      return firstPage(cursor ? slotsAfter(cursor, items) : items, limit, keyOf);
    },
  },
];
