import { z } from 'zod';
import { NOTIFICATION_SETTINGS, ROLES } from '#rules/states.js';
import { LANGUAGES } from '#rules/vocabulary.js';
import { flag, id, instant } from '../../http/replies.js';

/** The signed-in user's own record. It holds their contact, so nobody else may be sent it. */
export const me = z.object({
  id,
  role: z.enum(ROLES),
  nickname: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  restaurantId: id.nullable(),
  contact: z.string(),
  language: z.enum(LANGUAGES),
  ...Object.fromEntries(NOTIFICATION_SETTINGS.map((name) => [name, flag])),
  pushTokens: z.array(z.string()),
  createdAt: instant,
});

export const session = z.object({ token: z.string(), user: me });
