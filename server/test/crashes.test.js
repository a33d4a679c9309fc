import { test } from 'node:test';
import { killRepeatedly } from './support/crashes.js';

test('killed at random moments, the server loses no answered write and tells each fired alert once', (t) =>
  killRepeatedly(t, 4));
