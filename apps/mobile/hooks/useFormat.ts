import {
  formatCount,
  formatDay,
  formatDayAndTime,
  formatDeadline,
  formatYen,
  prefectureName,
} from '@marketplace/contract';
import { useLanguage } from './useLanguage';

/** Yen, counts, Japan-time dates and prefectures in the reader's language. */
export function useFormat() {
  const language = useLanguage();
  return {
    yen: (amountJpy: number) => formatYen(amountJpy, language),
    count: (count: number) => formatCount(count, language),
    day: (date: Date | string) => formatDay(date, language),
    dayAndTime: (date: Date | string) => formatDayAndTime(date, language),
    deadline: (date: Date | string) => formatDeadline(date, language),
    prefecture: (code: string) => prefectureName(code, language),
  };
}
