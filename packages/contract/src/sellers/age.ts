import { japanDay } from '../common';

const MIN_SELLER_AGE = 18;

export function isOldEnoughToSell(birthDate: string, now: Date): boolean {
  const comingOfAge = `${Number(birthDate.slice(0, 4)) + MIN_SELLER_AGE}${birthDate.slice(4)}`;
  return comingOfAge <= japanDay(now);
}
