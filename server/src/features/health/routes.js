import { sql } from 'kysely';
import { z } from 'zod';

export const routes = [
  {
    call: 'GET /health',
    summary: 'Answers once the server and its database are ready',
    access: 'anyone',
    replies: { 200: z.object({ status: z.literal('ok'), demo: z.boolean() }) },
    async handle(ctx) {
      await sql`select 1`.execute(ctx.db);
      return { status: 'ok', demo: ctx.config.demo };
    },
  },
];
