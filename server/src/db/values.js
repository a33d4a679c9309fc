function toColumn(value) {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** Booleans are stored as 0 or 1 and lists as JSON text. The reply schemas turn them back. */
export const toRow = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, toColumn(value)]));
