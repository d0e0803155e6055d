import { z } from 'zod';

export const languages = ['vi', 'ja', 'en'] as const;
export const language = z.enum(languages, 'required');
export type Language = z.output<typeof language>;

interface Traits {
  /** What it calls each language. */
  names: Record<Language, string>;
  /** Chooses the typeface, and the spelling of Japanese places. */
  script: 'latin' | 'japanese';
  thousandsSeparator: string;
  day: (year: number, month: number, day: number) => string;
  /** Follows the hour of a deadline. */
  japanTime: string;
}

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** `Intl` is not used, because its output differs between phones and servers. */
export const languageTraits: Record<Language, Traits> = {
  vi: {
    names: { vi: 'Tiếng Việt', ja: 'Tiếng Nhật', en: 'Tiếng Anh' },
    script: 'latin',
    thousandsSeparator: '.',
    day: (year, month, day) => `${day}/${month}/${year}`,
    japanTime: ' (giờ Nhật)',
  },
  ja: {
    names: { vi: 'ベトナム語', ja: '日本語', en: '英語' },
    script: 'japanese',
    thousandsSeparator: ',',
    day: (year, month, day) => `${year}年${month}月${day}日`,
    japanTime: '（日本時間）',
  },
  en: {
    names: { vi: 'Vietnamese', ja: 'Japanese', en: 'English' },
    script: 'latin',
    thousandsSeparator: ',',
    day: (year, month, day) => `${day} ${MONTHS[month - 1]} ${year}`,
    japanTime: ' Japan time',
  },
};
