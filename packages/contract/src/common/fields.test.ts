import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { email, line, pageQuery, paragraphs, phone, wholeNumber } from './fields';

const codeFor = (field: z.ZodType, value: unknown) =>
  field.safeParse(value).error?.issues[0]?.message;

describe("users' text", () => {
  test('is stored in NFC, and decomposed Vietnamese costs no length', () => {
    expect(line(1, 6).parse('Nguyễn'.normalize('NFD'))).toBe('Nguyễn');
  });

  test('counts code points, not UTF-16 units', () => {
    expect(line(1, 2).parse('𠮷🍜')).toBe('𠮷🍜');
    expect(codeFor(line(1, 2), '𠮷🍜a')).toBe('too_long');
  });

  test('keeps width and kana as typed', () => {
    expect(line(1, 20).parse('ｺｰﾋｰ Ｇ７ 茶①')).toBe('ｺｰﾋｰ Ｇ７ 茶①');
  });

  test('keeps line breaks only in paragraphs', () => {
    expect(line(1, 20).parse('Cà phê\r\nĐà Lạt')).toBe('Cà phê Đà Lạt');
    expect(paragraphs(1, 20).parse('Cà phê\r\nĐà Lạt')).toBe('Cà phê\nĐà Lạt');
  });

  test.each([
    [undefined, 'required'],
    [' 　\n', 'required'],
    ['a', 'too_short'],
    ['a\u0000b', 'unprintable'],
    ['a\ud83c', 'unprintable'],
  ])('refuses %j as %s', (value, code) => expect(codeFor(line(2, 30), value)).toBe(code));

  test('is unchanged by being checked again, as it is by the form and then the server', () => {
    const field = paragraphs(0, 200);
    const stable = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const once = field.safeParse(text);
      fc.pre(once.success);
      return field.parse(once.data) === once.data;
    });
    fc.assert(stable, { seed: 20270131 });
  });
});

describe('a whole number', () => {
  const price = wholeNumber(300, 9_999_999);

  test.each([2500, '2.500', '¥２，５００'])('takes %j', (value) =>
    expect(price.parse(value)).toBe(2500),
  );

  test.each([
    ['1e3', 'not_a_whole_number'],
    [2500.5, 'not_a_whole_number'],
    [1e21, 'not_a_whole_number'],
    ['', 'required'],
    [null, 'required'],
    [299, 'out_of_range'],
    ['-500', 'out_of_range'],
    [10_000_000, 'out_of_range'],
  ])('refuses %j as %s', (value, code) => expect(codeFor(price, value)).toBe(code));

  test('never takes the fraction 2.125 for thousands when it is sent as a number', () => {
    expect(codeFor(price, 2.125)).toBe('not_a_whole_number');
  });
});

test('an email address is matched without regard to case, width or outer spaces', () => {
  expect(email.parse(' Lan.Nguyen＠Example.JP ')).toBe('lan.nguyen@example.jp');
  expect(codeFor(email, 'lan@example')).toBe('invalid_email');
});

test('a blank phone number is missing, and a wrong one is invalid', () => {
  expect(codeFor(phone, ' ')).toBe('required');
  expect(codeFor(phone, '090')).toBe('invalid_phone');
});

test('a page holds 20 items unless asked, and at most 100', () => {
  expect(pageQuery.parse({}).limit).toBe(20);
  expect(pageQuery.parse({ limit: '100' }).limit).toBe(100);
  expect(codeFor(pageQuery, { limit: '101' })).toBe('out_of_range');
});
