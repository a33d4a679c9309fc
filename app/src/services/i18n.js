import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LIMITS } from '#rules/limits.js';
import { LANGUAGES } from '#rules/vocabulary.js';
import { areaFiles } from '../locales';
import { setPageLanguage } from './pageLanguage';

const CHOICE_KEY = 'binjari.language';

export function wordsIn(language) {
  const words = { errors: {} };
  for (const file of areaFiles.keys()) {
    const area = file.slice('./'.length, -'.js'.length);
    const { errors, ...own } = areaFiles(file).default[language];
    words[area] = { ...words[area], ...own };
    Object.assign(words.errors, errors);
  }
  return words;
}

// Hermes has no Intl.PluralRules, so i18next asks for `_one` in Korean too, then takes the English.
const withSingulars = (words) =>
  Object.entries(words).reduce((all, [key, value]) => {
    all[key] = value.constructor === Object ? withSingulars(value) : value;
    all[key.replace(/_other$/, '_one')] ??= value;
    return all;
  }, {});

const deviceLanguage = getLocales()
  .map((locale) => locale.languageCode)
  .find((code) => LANGUAGES.includes(code));

export const i18n = createInstance();

i18n.on('languageChanged', setPageLanguage);
i18n.use(initReactI18next).init({
  lng: deviceLanguage ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [code, { translation: withSingulars(wordsIn(code)) }]),
  ),
  // React already draws every string as text.
  interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
});

/** The language belongs to the device, since a restaurant's hosts share one account. */
export async function chooseLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(CHOICE_KEY, language);
}

export async function restoreLanguage() {
  const chosen = await AsyncStorage.getItem(CHOICE_KEY);
  if (LANGUAGES.includes(chosen)) await i18n.changeLanguage(chosen);
}
