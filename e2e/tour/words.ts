import type { Language } from '@marketplace/contract';
import { createRequire } from 'node:module';
import type vi from '../../apps/mobile/locales/vi';

// Node takes the app's files for CommonJS.
const require = createRequire(import.meta.url);

/** The app's own strings, so that one tour finds its way in every language. */
export const wordsIn = (language: Language): typeof vi =>
  require(`../../apps/mobile/locales/${language}/index.ts`).default;

const pattern = (text: string) =>
  text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '.*');

/** Matches a whole string, whatever fills its placeholders. */
export const exactly = (text: string) => new RegExp(`^${pattern(text)}$`);

export const containing = (text: string) => new RegExp(pattern(text));
