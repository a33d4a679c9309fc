// Too long for every run. Like the suite, it is on SQLite unless TEST_DATABASE_URL is set.
import { test } from 'node:test';
import { killRepeatedly } from './support/crashes.js';

test('killed 100 times, the server loses no answered write and tells each fired alert once', (t) =>
  killRepeatedly(t, 100));
