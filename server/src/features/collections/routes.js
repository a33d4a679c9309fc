import { z } from 'zod';
import { collectionInput } from '#rules/inputs/restaurant.js';
import { id, listOf } from '../../http/replies.js';
import { curatedCard, restaurantCard } from '../restaurants/replies.js';
import * as collections from './service.js';

const collectionOf = (card) =>
  z.object({
    id,
    title: z.string(),
    purpose: z.string(),
    restaurantIds: z.array(id),
    restaurants: z.array(card),
  });

const curated = collectionOf(curatedCard);

export const routes = [
  {
    call: 'GET /collections',
    summary: 'The collections that have live restaurants, with those',
    replies: { 200: listOf(collectionOf(restaurantCard)) },
    handle: async (ctx) => ({ items: await collections.liveCollections(ctx) }),
  },
  {
    call: 'GET /collections/all',
    summary: 'Every collection, with its restaurants in any status',
    access: 'operator',
    replies: { 200: listOf(curated) },
    handle: async (ctx) => ({ items: await collections.allCollections(ctx) }),
  },
  {
    call: 'POST /collections',
    summary: 'Add a collection',
    access: 'operator',
    body: collectionInput,
    replies: { 201: curated },
    write: (tx, { body }) => collections.addCollection(tx, body),
  },
  {
    call: 'PUT /collections/:id',
    summary: 'Replace a collection',
    access: 'operator',
    body: collectionInput,
    replies: { 200: curated },
    write: (tx, { params, body }) => collections.replaceCollection(tx, params.id, body),
  },
  {
    call: 'DELETE /collections/:id',
    summary: 'Delete a collection',
    access: 'operator',
    write: (tx, { params }) => collections.removeCollection(tx, params.id),
  },
];
