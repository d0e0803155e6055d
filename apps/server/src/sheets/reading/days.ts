import type { Cell } from './cells';

const YEAR_LAST = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/;
const MIDNIGHT = /[ T]0?0:00(?::00)?$/;

const plain = (cell: Cell) => String(cell).normalize('NFKC').trim().replace(MIDNIGHT, '');

/**
 * A spreadsheet saves 1 February as 01/02 or 02/01, by its computer's region. A day past the 12th
 * anywhere in the column settles it. Answers a cell with its year first, or `undefined` if in doubt.
 */
export function yearFirstFor(column: Cell[]): (cell: Cell) => string | undefined {
  const dates = column.map((cell) => YEAR_LAST.exec(plain(cell)));
  const dayFirst = dates.some((date) => Number(date?.[1]) > 12);
  const monthFirst = dates.some((date) => Number(date?.[2]) > 12);
  return (cell) => {
    const [, first, second, year] = YEAR_LAST.exec(plain(cell)) ?? [];
    if (!year) return plain(cell);
    if (Number(first) > 12 || Number(first) === Number(second)) return `${year}-${second}-${first}`;
    if (Number(second) > 12) return `${year}-${first}-${second}`;
    if (dayFirst === monthFirst) return undefined;
    return dayFirst ? `${year}-${second}-${first}` : `${year}-${first}-${second}`;
  };
}
