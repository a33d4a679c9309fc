import { windowOf } from '#rules/alerts.js';
import { HOUR, toInstant } from '#rules/koreaTime.js';
import { alertPhase } from './alertPhase';
import { AlertCard, BookingCard } from './PlanCards';
import { CURRENT, ENDED, URGENT } from './ranks';
import { ticketPlan } from './ticketPlan';
import { waitlistPlan } from './waitlistPlan';

/** Each list in the server's plans: its card, when a plan happens, and how pressing it is. */
export const PLAN_KINDS = {
  bookings: {
    Card: BookingCard,
    at: ({ start }) => toInstant(start),
    // A diner who is running late still needs the address.
    rank: ({ state, start }, now) =>
      state === 'confirmed' && now < toInstant(start) + HOUR ? CURRENT : ENDED,
  },
  waitlistEntries: waitlistPlan,
  alerts: {
    Card: AlertCard,
    at: (alert) => windowOf(alert).windowStart,
    rank(alert, now) {
      const phase = alertPhase(alert, alert.seat, now);
      const watchable = now <= windowOf(alert).windowEnd;
      if (phase === 'free' && watchable) return URGENT;
      return phase === 'active' ? CURRENT : ENDED;
    },
  },
  purchases: ticketPlan,
};

/** Every kind in one list: free seats, then what is coming, soonest first, then what has ended. */
export const listPlans = (plans, now) =>
  Object.entries(PLAN_KINDS)
    .flatMap(([kind, { Card, at, rank }]) =>
      (plans?.[kind] ?? []).map((plan) => ({
        id: `${kind}:${plan.id}`,
        kind,
        plan,
        Card,
        at: at(plan),
        rank: rank(plan, now),
      })),
    )
    .sort((a, b) => a.rank - b.rank || (a.rank === ENDED ? b.at - a.at : a.at - b.at));

export const isCurrent = ({ rank }) => rank !== ENDED;
