import type { Language } from './fields';

const thousandsSeparators: Record<Language, string> = { vi: '.', ja: ',', en: ',' };

export const formatCount = (count: number, language: Language): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, thousandsSeparators[language]);

export const formatYen = (amountJpy: number, language: Language): string =>
  `${amountJpy < 0 ? '−' : ''}¥${formatCount(Math.abs(amountJpy), language)}`;
