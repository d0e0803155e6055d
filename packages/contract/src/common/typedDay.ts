import { z } from 'zod';
import { typed } from './fields';
import { withoutSeparators } from './typedInput';

/** The year before each era's first. Driving licences and customs papers are dated by era. */
const ERAS: Record<string, number> = {
  昭和: 1925,
  S: 1925,
  平成: 1988,
  H: 1988,
  令和: 2018,
  R: 2018,
};

const FORMS = [
  /^(?<year>(?:19|20)\d\d)\D+(?<month>\d\d?)\D+(?<day>\d\d?)日?$/,
  /^(?<day>\d\d?)\D+(?<month>\d\d?)\D+(?<year>(?:19|20)\d\d)$/,
  /^(?<era>昭和|平成|令和|[SHR]) ?(?<year>\d\d?|元)\D+(?<month>\d\d?)\D+(?<day>\d\d?)日?生?$/,
];

// No run of eight digits fits both: where one has its month, the other has 19 or 20.
const BARE_FORMS = [
  /^(?<year>(?:19|20)\d\d)(?<month>0\d|1[0-2])(?<day>\d\d)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(?:19|20)\d\d)$/,
];

const firstMatch = (forms: RegExp[], text: string) =>
  forms.map((form) => form.exec(text)?.groups).find(Boolean);

/**
 * Reads `1995-03-08`, `1995年3月8日`, `平成7年3月8日`, `8/3/1995` or their bare digits as
 * `YYYY-MM-DD`. With the year last the day comes first, as it does in Vietnam.
 */
export function readDay(text: string): string | undefined {
  const plain = text.normalize('NFKC').trim().toUpperCase();
  const parts = firstMatch(FORMS, plain) ?? firstMatch(BARE_FORMS, withoutSeparators(plain));
  if (!parts) return undefined;
  const { era = '', year, month = '', day = '' } = parts;
  const fullYear = (ERAS[era] ?? 0) + (year === '元' ? 1 : Number(year));
  return z.iso.date().safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .data;
}

export const typedDay = typed(readDay, 'invalid_date');
