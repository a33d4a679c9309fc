export { blockDate, comingBlockedDates, daySchedule, unblockDate } from './days.js';
export { createRecurringSlots, createSlot, deleteSlot, openSlots, setCapacity } from './slots.js';
