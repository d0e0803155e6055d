import { type Language, languageTraits } from './languages';

export const formatCount = (count: number, language: Language): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, languageTraits[language].thousandsSeparator);

export const formatYen = (amountJpy: number, language: Language): string =>
  `${amountJpy < 0 ? '−' : ''}¥${formatCount(Math.abs(amountJpy), language)}`;
