import type { Refusals } from '../common';

/** Why a statement is refused whole. `details` gives the `row` and the `value` at fault. */
export const unreadableStatementRefusals = {
  statement_empty: [400, 'The file is empty.'],
  statement_not_text: [400, 'This is not a CSV or Zengin file. Download one from the bank.'],
  statement_is_payout_file: [
    400,
    'This is a Zengin 総合振込 (outgoing transfer) file, not a statement of money received.',
  ],
  statement_other_zengin: [
    400,
    'Of the Zengin files, only 振込入金通知 (01) and 入出金取引明細 (03) are statements.',
  ],
  statement_no_header: [400, 'No header row names a date, an amount and a description.'],
  statement_bad_row: [400, 'A row does not have the fields that the rest of the file has.'],
  statement_bad_date: [400, 'A date cannot be read. Write the year first, as in 2027/01/31.'],
  statement_bad_amount: [400, 'An amount is not a whole number of yen.'],
  statement_bad_direction: [400, 'A row does not say whether the money came in or went out.'],
  statement_wrong_totals: [400, "The file's totals disagree with its rows. Download it again."],
  statement_cut_short: [400, 'The file ends before its totals. Download it again.'],
  statement_too_many_rows: [413, 'A statement may have 100,000 rows. Download a shorter period.'],
} as const satisfies Refusals;
export type UnreadableStatementCode = keyof typeof unreadableStatementRefusals;

export const statementRefusals = {
  ...unreadableStatementRefusals,
} as const satisfies Refusals;
