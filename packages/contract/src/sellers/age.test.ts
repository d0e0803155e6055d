import { expect, test } from 'vitest';
import { isOldEnoughToSell } from './age';

test('a person may sell from the start of their 18th birthday in Japan', () => {
  expect(isOldEnoughToSell('2009-02-01', new Date('2027-01-31T14:59:59Z'))).toBe(false);
  expect(isOldEnoughToSell('2009-02-01', new Date('2027-01-31T15:00:00Z'))).toBe(true);
});

test('someone born on 29 February may sell from 1 March', () => {
  expect(isOldEnoughToSell('2008-02-29', new Date('2026-02-28T03:00:00Z'))).toBe(false);
  expect(isOldEnoughToSell('2008-02-29', new Date('2026-03-01T03:00:00Z'))).toBe(true);
});
