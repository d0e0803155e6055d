import { z } from 'zod';
import { typed, withoutSeparators } from '../common';
import { bankAccountTypes } from '../payments';
import { readHolderName } from './holderName';

export const YUCHO_BANK_CODE = '9900';

const ACCOUNT_NUMBER_LENGTH = 7;

function readAccountNumber(text: string): string | undefined {
  const digits = withoutSeparators(text);
  if (!/^\d{1,7}$/.test(digits) || Number(digits) === 0) return undefined;
  return digits.padStart(ACCOUNT_NUMBER_LENGTH, '0');
}

const holderKana = z
  .string('required')
  .max(200, 'too_long')
  .pipe(typed(readHolderName, 'invalid_holder_name'));

/** A Japanese bank account as someone gives it. The server adds the bank's and branch's names. */
export const bankAccountInput = z.object({
  bankCode: z.string('required').regex(/^\d{4}$/, 'unknown_bank'),
  branchCode: z.string('required').regex(/^\d{3}$/, 'unknown_branch'),
  type: z.enum(bankAccountTypes, 'required'),
  number: typed(readAccountNumber, 'invalid_account_number'),
  holderKana,
});
export type BankAccountInput = z.output<typeof bankAccountInput>;

// Some passbooks print one more digit between the 記号 and the 番号. It plays no part in a transfer.
const readYuchoSymbol = (text: string) => /^([01]\d{3}0)\d?$/.exec(withoutSeparators(text))?.[1];

/** A Yucho passbook's 記号 and 番号, converted to the branch and number that other banks send to. */
export const yuchoAccountInput = z
  .object({
    symbol: typed(readYuchoSymbol, 'invalid_yucho_symbol'),
    number: typed((text) => /^\d{1,8}$/.exec(withoutSeparators(text))?.[0], 'invalid_yucho_number'),
    holderKana,
  })
  .transform(({ symbol, number: digits, holderKana }, context): BankAccountInput => {
    const isOrdinary = symbol.startsWith('1');
    const number = readAccountNumber(isOrdinary ? (/^(\d+)1$/.exec(digits)?.[1] ?? '') : digits);
    if (number === undefined) {
      context.issues.push({
        code: 'custom',
        message: 'invalid_yucho_number',
        path: ['number'],
        input: digits,
      });
      return z.NEVER;
    }
    return {
      bankCode: YUCHO_BANK_CODE,
      branchCode: symbol.slice(1, 3) + (isOrdinary ? '8' : '9'),
      type: isOrdinary ? 'ordinary' : 'current',
      number,
      holderKana,
    };
  });
