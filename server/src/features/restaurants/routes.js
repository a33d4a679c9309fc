import {
  programChange,
  programInput,
  restaurantChange,
  restaurantInput,
} from '#rules/inputs/restaurant.js';
import { addProgram, changeProfile, changeProgram, removeProgram } from './editing.js';
import * as replies from './replies.js';
import { restaurantPage, submitRestaurant } from './service.js';

export const routes = [
  {
    call: 'POST /restaurants',
    summary: 'Submit a restaurant for approval and become its staff',
    body: restaurantInput,
    replies: { 201: replies.restaurantPage },
    write: (tx, { user, body }) => submitRestaurant(tx, user, body),
  },
  {
    call: 'GET /restaurants/:id',
    summary: "A restaurant's page",
    replies: { 200: replies.restaurantPage },
    handle: (ctx, { user, params }) => restaurantPage(ctx, user, params.id),
  },
  {
    call: 'PATCH /restaurants/:id',
    summary: "Change any of a restaurant's profile fields",
    access: 'staff',
    body: restaurantChange,
    replies: { 200: replies.restaurantPage },
    write: (tx, { user, body }) => changeProfile(tx, user, body),
  },
  {
    call: 'POST /restaurants/:id/programs',
    summary: 'Add a set menu or course',
    access: 'staff',
    body: programInput,
    replies: { 201: replies.program },
    write: (tx, { user, body }) => addProgram(tx, user, body),
  },
  {
    call: 'PATCH /programs/:id',
    summary: "Change one of your restaurant's programs",
    body: programChange,
    replies: { 200: replies.program },
    write: (tx, { user, params, body }) => changeProgram(tx, user, params.id, body),
  },
  {
    call: 'DELETE /programs/:id',
    summary: "Take a program off your restaurant's page",
    write: (tx, { user, params }) => removeProgram(tx, user, params.id),
  },
];
