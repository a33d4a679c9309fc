import { METRES_A_DEGREE } from '#rules/places.js';

/** The room that a pin and its name take. */
export const PIN = { width: 92, height: 52 };

const SCALE_WIDTH = 90;
const LONE_PIN_METRES_A_POINT = 2;
const LEAST_METRES_A_POINT = 0.1;

function extentOf(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

/** The centre and the scale that fit every place into a frame, with room for the pins. */
export function viewOf(places, { width, height }) {
  const north = extentOf(places.map(({ lat }) => lat));
  const east = extentOf(places.map(({ lng }) => lng));
  const metresEast = METRES_A_DEGREE * Math.cos((north.middle * Math.PI) / 180);
  const fitting = Math.max(
    (east.span * metresEast) / Math.max(1, width - 1.25 * PIN.width),
    (north.span * METRES_A_DEGREE) / Math.max(1, height - 2.5 * PIN.height),
  );
  const metresAPoint = fitting ? Math.max(fitting, LEAST_METRES_A_POINT) : LONE_PIN_METRES_A_POINT;
  return {
    centre: { lat: north.middle, lng: east.middle },
    metresAPoint,
    degreesAPoint: metresAPoint / metresEast,
    pointOf: ({ lat, lng }) => ({
      x: width / 2 + ((lng - east.middle) * metresEast) / metresAPoint,
      y: height / 2 - ((lat - north.middle) * METRES_A_DEGREE) / metresAPoint,
    }),
  };
}

/** Pins as `{x, y, places}`. Places that would cover each other share one. */
export function pinsOf(places, view) {
  const pins = [];
  for (const place of places) {
    const { x, y } = view.pointOf(place);
    const covered = pins.find(
      (pin) => Math.abs(pin.x - x) < PIN.width && Math.abs(pin.y - y) < PIN.height,
    );
    if (covered) covered.places.push(place);
    else pins.push({ x, y, places: [place] });
  }
  return pins;
}

/** The longest round distance that the scale bar has room for. */
export function scaleOf({ metresAPoint }) {
  const room = metresAPoint * SCALE_WIDTH;
  const power = 10 ** Math.floor(Math.log10(room));
  const metres = [5, 2, 1].find((step) => step * power <= room) * power;
  return { metres, width: metres / metresAPoint };
}
