// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { language as languageSchema, languages, type Language } from '@marketplace/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { createStore } from '@/lib/store';
import type en from '@/locales/en';
import { announceLanguage } from './announceLanguage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STORAGE_KEY = 'language';

const loaders = {
  vi: () => import('@/locales/vi'),
  ja: () => import('@/locales/ja'),
  en: () => import('@/locales/en'),
} satisfies Record<Language, unknown>;

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

/** `chosen` is false until the picker of the first launch has been answered. */
export const languageStore = createStore<{ language: Language; chosen: boolean }>({
  language: 'en',
  chosen: false,
});

async function load(language: Language): Promise<void> {
  if (i18next.hasResourceBundle(language, 'translation')) return;
  const { default: strings } = await loaders[language]();
  // Each area words its own error codes, and they are looked up together.
  const worded = Object.values(strings).flatMap((area) => ('errors' in area ? [area.errors] : []));
  const errors = Object.assign({}, ...worded);
  i18next.addResourceBundle(language, 'translation', { ...strings, errors });
}

export const loadEveryLanguage = () => Promise.all(languages.map(load));

export async function showLanguage(language: Language, chosen: boolean): Promise<void> {
  await load(language);
  await i18next.changeLanguage(language);
  announceLanguage(language);
  languageStore.set({ language, chosen });
}

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language, true);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

function deviceLanguage(): Language {
  const spoken = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return spoken.find(Boolean) ?? 'en';
}

export async function restoreLanguage(): Promise<void> {
  const stored = languageSchema.safeParse(await AsyncStorage.getItem(STORAGE_KEY));
  await showLanguage(stored.data ?? deviceLanguage(), stored.success);
}
