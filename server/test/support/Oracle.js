const DAY = 86_400_000;

export const instantOf = (date, time) => Date.parse(`${date}T${time}:00+09:00`);

/**
 * One restaurant's bookings and alerts as plain arrays and loops, sharing no code with the server.
 * Each act returns `{refused}` with the error code, or what the server's answer should say.
 */
export class Oracle {
  slots = [];
  bookings = [];
  alerts = [];
  pushes = [];
  blocked = new Set();
  live = true;

  /** `seen` is called with the name of each notable thing that happens. */
  constructor(now, seen) {
    Object.assign(this, { now, seen });
  }

  heldIn = (slot) => this.bookings.filter((each) => each.slot === slot && !each.cancelled);
  booked = (slot) => this.heldIn(slot).reduce((sum, { partySize }) => sum + partySize, 0);
  free = (slot) => slot.capacitySeats - this.booked(slot);
  holds = (diner, slot) => this.heldIn(slot).some((booking) => booking.diner === diner);
  isOffered = (slot) => this.live && !slot.deleted && !this.blocked.has(slot.date);
  stateOf = (alert) => (alert.state === 'active' && alert.to < this.now ? 'expired' : alert.state);

  matches(alert, slot) {
    return (
      alert.from <= slot.start &&
      slot.start <= alert.to &&
      (!alert.tableType || alert.tableType === slot.tableType) &&
      alert.partySize <= this.free(slot) &&
      !this.holds(alert.diner, slot)
    );
  }

  bookable(slots) {
    return slots
      .filter((slot) => this.isOffered(slot) && slot.start > this.now)
      .sort((a, b) => a.start - b.start || a.tableType.localeCompare(b.tableType));
  }

  release(way, slots, exceptDiner) {
    const told = new Set();
    for (const slot of this.bookable(slots)) {
      for (const alert of this.alerts) {
        if (alert.state !== 'active' || alert.diner === exceptDiner) continue;
        if (!this.matches(alert, slot)) continue;
        Object.assign(alert, { state: 'fired', slot });
        this.seen(`fired by ${way}`);
        if (told.has(alert.diner)) this.seen('fired without a second push');
        else this.pushes.push({ diner: alert.diner, slot });
        told.add(alert.diner);
      }
    }
    return { alerted: told.size };
  }

  addSlot({ date, time, tableType, capacitySeats }) {
    const slot = { date, start: instantOf(date, time), tableType, capacitySeats };
    if (slot.start <= this.now) return { refused: 'slot_started' };
    const isSame = (each) =>
      !each.deleted && each.start === slot.start && each.tableType === tableType;
    if (this.slots.some(isSame)) return { refused: 'slot_exists' };
    this.slots.push(slot);
    return { made: slot, ...this.release('a new slot', [slot]) };
  }

  resize({ slot, capacitySeats }) {
    if (slot.deleted) return { refused: 'not_found' };
    if (capacitySeats < this.booked(slot)) return { refused: 'below_booked' };
    const opened = capacitySeats > slot.capacitySeats ? [slot] : [];
    slot.capacitySeats = capacitySeats;
    return this.release('raised capacity', opened);
  }

  deleteSlot({ slot }) {
    if (slot.deleted) return { refused: 'not_found' };
    if (this.booked(slot) > 0) return { refused: 'slot_has_bookings' };
    slot.deleted = true;
    return {};
  }

  block({ date }) {
    this.blocked.add(date);
    return {};
  }

  unblock({ date }) {
    const opened = this.blocked.delete(date) ? this.slots.filter((slot) => slot.date === date) : [];
    return this.release('an unblocked date', opened);
  }

  setLive({ live }) {
    const opened = live && !this.live ? this.slots : [];
    this.live = live;
    this.release('going live', opened);
    return {};
  }

  book({ diner, slot, partySize }) {
    if (this.holds(diner, slot)) return { refused: 'already_booked' };
    if (slot.start <= this.now) return { refused: 'slot_started' };
    if (!this.isOffered(slot)) return { refused: 'slot_unavailable' };
    if (partySize > this.free(slot)) return { refused: 'just_taken' };
    this.bookings.push({ diner, slot, partySize, cancelled: false });
    return { made: this.bookings.at(-1) };
  }

  cancel({ booking, byStaff }) {
    if (booking.cancelled) return { alerted: 0 };
    if (!byStaff && booking.slot.start <= this.now) return { refused: 'slot_started' };
    booking.cancelled = true;
    return this.release('a cancellation', [booking.slot], booking.diner);
  }

  setAlert({ diner, date, timeFrom, timeTo, partySize, tableType }) {
    const from = instantOf(date, timeFrom);
    const to = instantOf(date, timeTo) + (timeTo < timeFrom ? DAY : 0);
    if (to < this.now) return { refused: 'window_ended' };
    if (!this.live) return { refused: 'restaurant_unavailable' };

    const wanted = { diner, from, to, partySize, tableType, state: 'active' };
    const active = this.alerts.filter(
      (each) => each.diner === diner && this.stateOf(each) === 'active',
    );
    const same = active.some((each) =>
      Object.keys(wanted).every((key) => each[key] === wanted[key]),
    );
    if (!same && active.length >= 20) return { refused: 'alert_limit' };
    if (!same) this.alerts.push(wanted);
    const open = this.bookable(this.slots).filter((slot) => this.matches(wanted, slot));
    return { made: !same && wanted, openSlots: open.map(({ id }) => id) };
  }

  cancelAlert({ alert }) {
    if (['fired', 'expired'].includes(this.stateOf(alert))) return { refused: 'wrong_state' };
    alert.state = 'cancelled';
    return {};
  }

  wait({ minutes }) {
    this.now += minutes * 60_000;
    return {};
  }
}
