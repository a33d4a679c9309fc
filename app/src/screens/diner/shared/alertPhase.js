import { alertState } from '#rules/alerts.js';

/** An alert's state, or once it has fired, its seat's. A slot that was deleted reads as taken. */
export function alertPhase(alert, seat, now) {
  const state = alertState(alert, now);
  return state === 'fired' ? (seat ?? 'taken') : state;
}
