import { z } from 'zod';
import { flag, listOf, storedList } from '../../http/replies.js';
import { restaurantCard } from '../restaurants/replies.js';

const result = restaurantCard.extend({
  full: flag.optional().describe('With a date: no bookable slot that day seats the party'),
  tableTypes: storedList(z.string()),
  words: z.string().describe('What a search matches, so that the app can search offline'),
});

export const results = listOf(result).extend({
  unmatched: z.array(z.string()).describe('The words that no live restaurant has'),
});
