import type { Language } from './fields';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Japan has no daylight saving time.
const JAPAN_OFFSET = 9 * HOUR;

export const later = (date: Date, milliseconds: number): Date =>
  new Date(date.getTime() + milliseconds);

/** The calendar day in Japan, as `YYYY-MM-DD`. */
export const japanDay = (date: Date): string =>
  later(date, JAPAN_OFFSET).toISOString().slice(0, 10);

export const startOfJapanDay = (day: string): Date => new Date(`${day}T00:00:00+09:00`);

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const dayFormats: Record<Language, (year: number, month: number, day: number) => string> = {
  vi: (year, month, day) => `${day}/${month}/${year}`,
  ja: (year, month, day) => `${year}年${month}月${day}日`,
  en: (year, month, day) => `${day} ${MONTHS[month - 1]} ${year}`,
};

const japanTimeNames: Record<Language, string> = {
  vi: ' (giờ Nhật)',
  ja: '（日本時間）',
  en: ' Japan time',
};

/**
 * The day in Japan of an instant, or a `YYYY-MM-DD` day as it is. `Intl` is not used, because its
 * output differs between phones and servers.
 */
export function formatDay(date: Date | string, language: Language): string {
  const shifted = later(new Date(date), JAPAN_OFFSET);
  return dayFormats[language](
    shifted.getUTCFullYear(),
    shifted.getUTCMonth() + 1,
    shifted.getUTCDate(),
  );
}

export function formatDayAndTime(date: Date | string, language: Language): string {
  const time = later(new Date(date), JAPAN_OFFSET).toISOString().slice(11, 16);
  return `${formatDay(date, language)} ${time}`;
}

/** A deadline names its zone, since a phone may be set to another. */
export const formatDeadline = (date: Date | string, language: Language): string =>
  formatDayAndTime(date, language) + japanTimeNames[language];
