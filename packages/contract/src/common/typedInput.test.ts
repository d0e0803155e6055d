import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { languages } from './languages';
import { readAmount, readPhone, readPostalCode } from './typedInput';
import { formatYen } from './yen';

const seeded = { seed: 20270131 };

const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (plain) => String.fromCharCode(plain.charCodeAt(0) + 0xfee0));

const dashes = [...'-‐‑‒–—―−─ーｰ－ 　'];

describe('a typed amount', () => {
  test.each(['2500', '2,500', '2.500', '２５００', '¥2,500', '￥２，５００', '2500円', ' 2500 '])(
    'reads %s as 2500',
    (text) => expect(readAmount(text)).toBe(2500),
  );

  test.each([
    '25.5',
    '2.50',
    '2,50',
    '0.500',
    '1e3',
    '0x10',
    '1,000.000',
    '2500.00',
    '',
    '¥',
    '二千',
  ])('refuses "%s"', (text) => expect(readAmount(text)).toBeUndefined());

  test('refuses a number too large to hold exactly', () => {
    expect(readAmount('9007199254740993')).toBeUndefined();
  });

  test('reads back any amount as the app writes it, in either width', () => {
    const readsBack = fc.property(
      fc.maxSafeNat(),
      fc.constantFrom(...languages),
      (amount, language) => {
        expect(readAmount(formatYen(amount, language))).toBe(amount);
        expect(readAmount(fullWidth(formatYen(amount, language)))).toBe(amount);
      },
    );
    fc.assert(readsBack, seeded);
  });

  test('never takes one or two decimals for thousands', () => {
    const refused = fc.property(
      fc.nat(),
      fc.constantFrom('.', ','),
      fc.stringMatching(/^\d{1,2}$/),
      (whole, mark, fraction) => readAmount(`${whole}${mark}${fraction}`) === undefined,
    );
    fc.assert(refused, seeded);
  });
});

describe('a postal code', () => {
  test.each(['０６０－０００１', '〒060-0001', '〒 060 0001', '0600001'])(
    'reads %s with its leading zero',
    (text) => expect(readPostalCode(text)).toBe('0600001'),
  );

  test.each(['600001', '060-00012', '060-000l', ''])('refuses "%s"', (text) =>
    expect(readPostalCode(text)).toBeUndefined(),
  );

  test('takes any dash look-alike', () => {
    const read = fc.property(
      fc.stringMatching(/^\d{7}$/),
      fc.constantFrom(...dashes),
      (code, dash) => readPostalCode(fullWidth(code.slice(0, 3)) + dash + code.slice(3)) === code,
    );
    fc.assert(read, seeded);
  });
});

describe('a phone number', () => {
  test.each([
    ['090-1234-5678', '09012345678'],
    ['０９０ー１２３４ー５６７８', '09012345678'],
    ['+81 90 1234 5678', '09012345678'],
    ['＋８１ (0)90 1234 5678', '09012345678'],
    ['060-1234-5678', '06012345678'],
    ['050-1234-5678', '05012345678'],
    ['03(1234)5678', '0312345678'],
    ['011-231-4111', '0112314111'],
    ['+84 091 234 5678', '+84912345678'],
  ])('reads %s as %s', (text, number) => expect(readPhone(text)).toBe(number));

  test.each(['090-1234-567', '03-1234-56789', '9012345678', '+1 202 555 0100', '110', ''])(
    'refuses "%s"',
    (text) => expect(readPhone(text)).toBeUndefined(),
  );

  test('reads a stored number as itself, so a form can be saved again', () => {
    const stable = fc.property(fc.stringMatching(/^(0|\+81|\+84)[1-9]\d{8,9}$/), (text) => {
      const stored = readPhone(text);
      fc.pre(stored !== undefined);
      return readPhone(stored) === stored;
    });
    fc.assert(stable, seeded);
  });
});
