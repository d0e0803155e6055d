import { z } from 'zod';
import { withoutSeparators } from '../common';

/** The first digit checks the other twelve, weighted 1, 2, 1, 2… from the right. */
function hasValidCheckDigit(digits: string): boolean {
  const [check, ...rest] = [...digits].map(Number);
  const sum = rest.reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 2 : 1), 0);
  return check === 9 - (sum % 9);
}

/** Twelve digits could be a My Number, which a marketplace may not collect. */
const couldBeMyNumber = (text: string): boolean =>
  text.normalize('NFKC').replace(/\D/g, '').length === 12;

function problemWith(number: string) {
  if (!number) return 'required';
  if (couldBeMyNumber(number)) return 'registration_no_twelve_digits';
  if (!/^T?\d{13}$/.test(number)) return 'registration_no_format';
  return hasValidCheckDigit(number.slice(-13)) ? undefined : 'registration_no_check_digit';
}

/** A company's 13-digit corporate number, or an invoice number: `T` and 13 digits. */
export const registrationNo = z
  .string('required')
  .overwrite((text) => withoutSeparators(text).toUpperCase())
  .check(({ value, issues }) => {
    const message = problemWith(value);
    if (message) issues.push({ code: 'custom', message, input: value });
  });
