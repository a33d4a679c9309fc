import { z } from 'zod';
import { id } from '#rules/inputs/fields.js';
import { forbidden, unauthorized } from '../errors.js';
import { lookUpKey, rememberAnswer } from './idempotency.js';
import * as replies from './replies.js';

const ACCESS = {
  /** No sign-in needed. */
  anyone: () => {},
  /** The default. The service then checks whose thing the call touches. */
  signedIn: () => {},
  /** The staff of the restaurant in the path's `:id`. */
  staff({ user, params }) {
    if (user.restaurantId !== params.id)
      throw forbidden("Only this restaurant's staff may do that");
  },
  operator({ user }) {
    if (user.role !== 'operator') throw forbidden('Only an operator may do that');
  },
};

// A form sends its untouched fields too, as in "?date=&partySize=2".
const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function paramsOf(url, given = {}) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  if (names.length === 0) return undefined;
  return z.object(Object.fromEntries(names.map((name) => [name, given[name] ?? id])));
}

/** A write runs in one transaction under its user's lock, and once for each Idempotency-Key. */
function inTransaction(ctx, { write, alsoLocks }) {
  return async (request, reply) => {
    const answer = await ctx.transaction(async (tx) => {
      // The lock comes first, so a repeat that arrives early waits for the first answer.
      const [locked, key] = await Promise.all([
        tx.lock('users', [request.user.id, ...(alsoLocks?.(request) ?? [])]),
        lookUpKey(tx, request),
      ]);
      const user = locked.find(({ id }) => id === request.user.id);
      if (user.deletedAt) throw unauthorized();
      if (key?.answer) return key.answer;

      request.user = user;
      const body = await write(tx, request, reply);
      const given = { status: reply.statusCode, body };
      if (key && given.status < 400) rememberAnswer(tx, key, given);
      return given;
    });
    reply.code(answer.status);
    return answer.body;
  };
}

/**
 * Turns a feature's description of a call into a Fastify route.
 *
 * `call` is "METHOD /path". `replies` maps each status to its schema, and the lowest is the default
 * unless `status` says otherwise; a call without `replies` answers 204. The work is in `write`,
 * which gets a transaction, or in `handle`, which gets the context. `alsoLocks(request)` names
 * other users to lock in one step with the caller.
 */
export function toFastifyRoute(ctx, route) {
  const { call, summary, access = 'signedIn', params, query, body, write, handle } = route;
  const [method, url] = call.split(' ');
  const response = route.replies ?? { 204: replies.nothing };
  const status = route.status ?? Number(Object.keys(response)[0]);
  const work = write ? inTransaction(ctx, route) : (...args) => handle(ctx, ...args);
  const inputs = Object.entries({ params: paramsOf(url, params), querystring: query, body });

  return {
    method,
    url,
    ...route.options,
    config: { access, ...route.options?.config },
    schema: {
      summary,
      security: access === 'anyone' ? [] : [{ bearer: [] }],
      ...Object.fromEntries(inputs.filter(([, schema]) => schema)),
      response: { ...response, '4xx': replies.error },
      ...route.options?.schema,
    },
    async preValidation(request) {
      ACCESS[access](request);
      if (query) request.query = withoutBlanks(request.query);
    },
    async handler(request, reply) {
      reply.code(status);
      const result = await work(request, reply);
      return reply.statusCode === 204 ? reply.send() : result;
    },
  };
}
