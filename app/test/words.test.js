import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { areaFiles } from '../src/locales';
import { i18n, wordsIn } from '../src/services/i18n';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// Korean has one plural form, so keys are compared without theirs.
const keysIn = (language) =>
  [...new Set(flatten(wordsIn(language)).map(([key]) => key.replace(/_(one|other)$/, '')))].sort();

/** The first group of each match of `pattern`, in all the code under a folder of the project. */
function findInCode(folder, pattern) {
  const root = path.join(path.dirname(require.resolve('../../package.json')), folder);
  const found = readdirSync(root, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => [...readFileSync(path.join(root, file), 'utf8').matchAll(pattern)]);
  return [...new Set(found.map(([, name]) => name))];
}

const unworded = (keys) => keys.filter((key) => !keysIn('en').includes(key));

test('English and Korean have the same keys', () => {
  expect(keysIn('ko')).toEqual(keysIn('en'));
});

test('every key that the app names is worded', () => {
  const keys = findInCode('app/src', /(?:\bt\(\s*|titleKey: )'([\w.]+)'/g);

  expect(keys).toContain('common.retry');
  expect(unworded(keys)).toEqual([]);
});

test("every error code of the server, and every reason of the forms' rules, is worded", () => {
  const codes = [
    ...findInCode('server/src', /(?:conflict\(|Refusal\(\s*\d+,)\s*'(\w+)'/g),
    ...findInCode('server/src', /invalidField\([^;]*?,\s*'([a-z_]+)',?\s*\);/g),
    ...findInCode('rules', /because\(\s*'(\w+)'/g),
  ];

  expect(codes).toEqual(expect.arrayContaining(['just_taken', 'invalid_code', 'bad_phone']));
  expect(unworded(codes.map((code) => `errors.${code}`))).toEqual([]);
});

test('no two areas word the same error', () => {
  const codes = areaFiles.keys().flatMap((file) => {
    const { en } = areaFiles(file).default;
    return Object.keys(file === './errors.js' ? en : (en.errors ?? {}));
  });

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test("limits come from the rules, and users' text is never read as a placeholder", () => {
  expect(i18n.t('errors.alert_limit')).toContain('20 active');
  expect(i18n.t('guest.sentTo', { contact: '<b>$t(common.back) {{code}}' })).toContain(
    '<b>$t(common.back) {{code}}',
  );
});
