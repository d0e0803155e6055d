import { languages, refusals } from '@marketplace/contract';
import i18next from 'i18next';
import { showLanguage } from '@/lib/language/i18n';
import app from '../app.json';
import en from './en';
import ja from './ja';
import vi from './vi';

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (text = '') => [...new Set(text.match(/{{\w+}}/g))].sort().join();

test.each(languages)('every error code is worded in %s', async (language) => {
  await showLanguage(language, true);
  const unworded = Object.keys(refusals).filter(
    (code) => !i18next.exists(`errors.${code}`, { fallbackLng: [] }),
  );
  expect(unworded).toEqual([]);
});

test.each(Object.entries({ vi, ja }))('%s has the placeholders that English has', (_, strings) => {
  const english = new Map(flatten(en));
  const differing = flatten(strings).filter(
    ([key, text]) => placeholders(text) !== placeholders(english.get(key)),
  );
  expect(differing).toEqual([]);
});

test('the phone is told of every language', () => {
  expect(app.expo.plugins).toContainEqual(['expo-localization', { supportedLocales: languages }]);
});
