import iconv from 'iconv-lite';

/** Statements as banks write them, for tests. `day` is the Reiwa date, YYMMDD. */
export interface Movement {
  amountJpy: number;
  payer: string;
  day?: string;
  number?: number;
  payerCode?: string;
  edi?: string;
  /** A debit, or the bank's correction of a credit. */
  out?: 'debit' | 'correction';
}

export const shiftJis = (text: string): Buffer => iconv.encode(text, 'cp932');

const digits = (value: number | string, width: number) => String(value).padStart(width, '0');
const text = (value: string, width: number) => value + ' '.repeat(width - shiftJis(value).length);
const record = (...fields: string[]) => text(fields.join(''), 200);
const header = (type: string) => record('1', type, '0', '090106', '090101', '090106', '0005');

function totals(movements: Movement[], sumWidth: number): string[] {
  return [movements.filter(({ out }) => !out), movements.filter(({ out }) => out)].map(
    (side) =>
      digits(side.length, 6) +
      digits(
        side.reduce((sum, { amountJpy }) => sum + amountJpy, 0),
        sumWidth,
      ),
  );
}

/** The records of a 振込入金通知. */
export function noticeRecords(movements: Movement[]): string[] {
  const data = movements.map(({ day = '090106', ...movement }, index) =>
    record(
      '2',
      digits(movement.number ?? index + 1, 6),
      day,
      day,
      digits(movement.amountJpy, 10),
      digits(0, 10),
      digits(movement.payerCode ?? 0, 10),
      text(movement.payer, 48),
      text('ﾕｳﾁﾖ', 15),
      text('ｾﾞﾛｲﾁﾊﾁ', 15),
      movement.out ? '1' : ' ',
      movement.edi ?? '',
    ),
  );
  return [header('01'), ...data, record('8', ...totals(movements, 12)), record('9')];
}

/** The records of an 入出金取引明細. */
export function movementRecords(movements: Movement[]): string[] {
  const data = movements.map(({ day = '090106', ...movement }, index) =>
    record(
      '2',
      digits(movement.number ?? index + 1, 8),
      day,
      day,
      movement.out ? '2' : '1',
      movement.out === 'correction' ? '19' : '11',
      digits(movement.amountJpy, 12),
      digits(0, 12),
      text('', 23),
      digits(movement.payerCode ?? 0, 10),
      text(movement.payer, 48),
      text('ﾕｳﾁﾖ', 15),
      text('ｾﾞﾛｲﾁﾊﾁ', 15),
      text('ﾌﾘｺﾐ', 20),
      movement.edi ?? '',
    ),
  );
  return [header('03'), ...data, record('8', ...totals(movements, 13)), record('9')];
}

export const fileOf = (rows: string[]): Buffer => shiftJis(`${rows.join('\r\n')}\r\n`);
