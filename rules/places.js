// A place is `{lat, lng}` in degrees.

const RADIANS = Math.PI / 180;
const EARTH_RADIUS_METRES = 6_371_000;

export const METRES_A_DEGREE = EARTH_RADIUS_METRES * RADIANS;

/** About 3.3 by 2.7 km in Korea. */
const AREA_DEGREES = 0.03;

export const AREA_PATTERN = /^\d{1,4}-\d{1,5}$/;

/** The square of a fixed grid that holds a place. It is all that the server learns of a diner's. */
export const areaOf = ({ lat, lng }) =>
  [lat + 90, lng + 180].map((degrees) => Math.floor(degrees / AREA_DEGREES)).join('-');

/** The eight areas that touch this one. */
export function areasAround(area) {
  const [row, column] = area.split('-').map(Number);
  const steps = [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => [north, east]));
  return steps
    .filter(([north, east]) => north || east)
    .map(([north, east]) => `${row + north}-${column + east}`);
}

/** As the crow flies. */
export function metresBetween(from, to) {
  const haversine = (degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  const arc = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, arc)));
}
