import {
  type Language,
  type SheetColumn,
  sheetColumns,
  type SheetFormat,
  sheetHeadings,
  sheetLimits,
} from '@marketplace/contract';
import { and, eq, isNull } from 'drizzle-orm';
import writeXlsxFile, { type Cell as WorkbookCell } from 'write-excel-file/node';
import { listings } from '../listings/tables';
import { wording } from '../locales';
import type { Context } from '../platform/context';
import { csvFile } from '../platform/csvFile';
import { guardApostrophe } from '../platform/formulas';
import type { Download } from '../platform/route';
import { guideRows, isRequired } from './guide';
import { photoCell, slotsOf } from './namedPhotos';
import type { Cell } from './reading/cells';
import { cellsOf, valuesOf } from './values';

const NUMBER_COLUMNS: SheetColumn[] = ['priceJpy', 'shippingFeeJpy', 'stock', 'version'];
/** Rows formatted as text in advance, so that a code such as 0012 is kept as it is typed. */
const PREPARED_ROWS = 500;

export async function rowsToExport(
  context: Context,
  sellerId: string,
  part: number,
  language: Language,
): Promise<Cell[][]> {
  const rows = await context.db
    .select()
    .from(listings)
    .where(and(eq(listings.sellerId, sellerId), isNull(listings.deletedAt)))
    .orderBy(listings.id)
    .limit(sheetLimits.rows)
    .offset((part - 1) * sheetLimits.rows);
  const slots = await slotsOf(
    context,
    rows.map(({ id }) => id),
  );
  return rows.map((listing) => {
    const values = valuesOf(listing);
    values.photoUrls = photoCell(listing, slots.get(listing.id));
    const cells = cellsOf(values, language);
    return sheetColumns.map((column) => cells[column] ?? '');
  });
}

function workbookCell(cell: Cell): WorkbookCell {
  if (typeof cell === 'number') return cell;
  // A workbook spells control characters as _x000D_, so text that looks so must be spelt too.
  return cell
    ? { value: guardApostrophe(cell).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), format: '@' }
    : null;
}

function asWorkbook(rows: Cell[][], language: Language) {
  const headings = sheetColumns.map((column): WorkbookCell => ({
    value: sheetHeadings[column][language],
    fontWeight: 'bold',
    ...(isRequired(column)
      ? { backgroundColor: '#C62828', textColor: '#FFFFFF' }
      : { backgroundColor: '#F3F2F2' }),
  }));
  const blank = sheetColumns.map((column): WorkbookCell =>
    NUMBER_COLUMNS.includes(column) ? null : { type: String, format: '@' },
  );
  const body =
    rows.length > 0
      ? rows.map((row) => row.map(workbookCell))
      : Array.from({ length: PREPARED_ROWS }, () => blank);
  return writeXlsxFile([
    {
      sheet: wording[language].sheets.tabs.listings,
      data: [headings, ...body],
      stickyRowsCount: 1,
      columns: sheetColumns.map((column) => ({
        width: /^(title|description)/.test(column) ? 40 : 22,
      })),
    },
    {
      sheet: wording[language].sheets.tabs.guide,
      data: guideRows(language),
      columns: [{ width: 28 }, { width: 12 }, { width: 100 }],
    },
  ]).toBuffer();
}

export async function writeSheet(
  name: string,
  rows: Cell[][],
  format: SheetFormat,
  language: Language,
): Promise<Download> {
  if (format === 'csv')
    return csvFile(name, [sheetColumns.map((column) => sheetHeadings[column][language]), ...rows]);
  return {
    fileName: `${name}.xlsx`,
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    data: await asWorkbook(rows, language),
  };
}
