import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY, formatDeadline, HOUR, japanDay, later, startOfJapanDay } from './time';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['en', '4 February 2027 00:30 Japan time'],
  ['ja', '2027年2月4日 00:30（日本時間）'],
  ['vi', '4/2/2027 00:30 (giờ Nhật)'],
] as const)(
  'a deadline is in Japan time on a phone set to Vietnam time (%s)',
  (language, shown) => {
    vi.stubEnv('TZ', 'Asia/Ho_Chi_Minh');
    const deadline = later(new Date('2027-01-31T15:30:00Z'), 72 * HOUR);
    expect(formatDeadline(deadline.toISOString(), language)).toBe(shown);
  },
);

test('the day in Japan turns at 15:00 UTC', () => {
  expect(japanDay(new Date('2027-12-31T14:59:59.999Z'))).toBe('2027-12-31');
  expect(japanDay(new Date('2027-12-31T15:00:00Z'))).toBe('2028-01-01');
});

test("every instant lies in the day that Intl's Asia/Tokyo gives it", () => {
  const tokyo = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Tokyo' });
  const instants = fc.date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true });
  const agrees = fc.property(instants, (instant) => {
    const day = japanDay(instant);
    const sinceMidnight = instant.getTime() - startOfJapanDay(day).getTime();
    return day === tokyo.format(instant) && sinceMidnight >= 0 && sinceMidnight < DAY;
  });
  fc.assert(agrees, { seed: 20270131 });
});
