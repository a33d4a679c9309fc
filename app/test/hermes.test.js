describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  let i18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => ({ i18n } = require('../src/services/i18n')));
  });
  afterAll(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ['ko', 1, '1명'],
    ['ko', 2, '2명'],
    ['en', 1, '1 person'],
    ['en', 2, '2 people'],
  ])('in %s, a party of %i reads "%s"', (lng, count, words) => {
    expect(i18n.t('common.people', { lng, count })).toBe(words);
  });
});

test('dates and times are written in Korea time, whatever zone the phone is in', () => {
  const { i18n } = require('../src/services/i18n');
  const format = require('../src/utils/format').createFormat(i18n.getFixedT('en'), 'en');
  const newYearInKorea = '2029-12-31T15:05:00Z';

  expect(format.time(newYearInKorea)).toBe('00:05');
  expect(format.day(newYearInKorea)).toMatch(/^Tue\b.*\b1\b/);
  expect(format.date(newYearInKorea)).toMatch(/Jan.*2030/);
  expect(format.day('2030-01-01')).toBe(format.day(newYearInKorea));
});
