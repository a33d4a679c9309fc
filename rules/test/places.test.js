import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { AREA_PATTERN, areaOf, areasAround, metresBetween } from '../places.js';

const SETTINGS = { seed: 1 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('Seoul Station is 329 km from Busan Station', () => {
  const metres = metresBetween({ lat: 37.5547, lng: 126.9707 }, { lat: 35.1152, lng: 129.0422 });
  assert.equal(Math.round(metres / 1000), 329);
});

test('every place on Earth has an area that the API takes', () => {
  const anywhere = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
  fc.assert(
    fc.property(anywhere, (place) => AREA_PATTERN.test(areaOf(place))),
    SETTINGS,
  );
});

test('in Korea, whatever is within 2.5 km lies in the same area or one around it', () => {
  const inKorea = fc.record({ lat: between(33, 38.6), lng: between(125, 131) });
  const step = between(-0.035, 0.035);
  const isCovered = (here, north, east) => {
    const there = { lat: here.lat + north, lng: here.lng + east };
    fc.pre(metresBetween(here, there) <= 2500);
    return [areaOf(here), ...areasAround(areaOf(here))].includes(areaOf(there));
  };
  fc.assert(fc.property(inKorea, step, step, isCovered), SETTINGS);
});
