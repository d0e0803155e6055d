import { expect, test } from 'vitest';
import { registrationNo } from './registrationNo';

test.each([
  ['7000012050002', '7000012050002'],
  ['1-1803-0101-8771', '1180301018771'],
  ['ｔ５８３５６７８２５６２４６', 'T5835678256246'],
])('%s is the registration number %s', (text, number) => {
  expect(registrationNo.parse(text)).toBe(number);
});

test.each([
  ['', 'required'],
  ['2835678256246', 'registration_no_check_digit'],
  ['T2835678256246', 'registration_no_check_digit'],
  ['1234 5678 9012', 'registration_no_twelve_digits'],
  ['T123456789012', 'registration_no_twelve_digits'],
  ['70000120500021', 'registration_no_format'],
  ['X7000012050002', 'registration_no_format'],
])('"%s" is refused as %s', (text, code) => {
  expect(registrationNo.safeParse(text).error?.issues.map(({ message }) => message)).toEqual([
    code,
  ]);
});
