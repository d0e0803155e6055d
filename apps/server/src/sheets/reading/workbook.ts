import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { setImmediate } from 'node:timers/promises';
import readXlsxFile from 'read-excel-file/node';
import { Refusal, refuse } from '../../platform/errors';
import type { Cell } from './cells';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const MAX_PARTS = 2000;
const MAX_CELLS = 3_000_000;
// Deflate expands at most about a thousandfold, so one step yields at most 16 MB.
const STEP_BYTES = 16 * 1024;

export const isWorkbook = (bytes: Buffer): boolean =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Counts the bytes that really come out, since an archive may lie about its sizes. */
async function unpack(bytes: Buffer) {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const archive = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    if (size > MAX_UNPACKED_BYTES || parts.size > MAX_PARTS) refuse('sheet_too_large');
    await setImmediate();
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

const ADDRESS = /\sr\s*=\s*["'](?:([A-Z]{0,3})(\d{1,7})["']((?: s="\d+")?\/>)?)?/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills the whole rectangle up to the farthest value, so two cells can cost gigabytes. */
function cellsSpanned(part: Buffer) {
  if (!part.includes('sheetData')) return 0;
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [, letters, digits, blank] of part.toString('latin1').matchAll(ADDRESS)) {
    if (!digits) return Infinity;
    lastRow = Math.max(lastRow, Number(digits));
    if (letters && !blank) [rows, columns] = [lastRow, Math.max(columns, columnNumber(letters))];
  }
  return lastRow + rows * columns;
}

function asCell(value: unknown): Cell {
  // Fifteen digits are all that a spreadsheet shows: 1000 × 1.1 is stored as 1100.0000000000002.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

/** The rows of each of a workbook's tabs. */
export async function readWorkbook(bytes: Buffer): Promise<Cell[][][]> {
  try {
    const parts = await unpack(bytes);
    const cells = Object.values(parts).reduce((sum, part) => sum + cellsSpanned(part), 0);
    if (cells > MAX_CELLS) refuse('sheet_too_large');
    // Packed again, so that the reader sees exactly what was measured.
    const tabs = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
    return tabs.map(({ data }) => data.map((row) => row.map(asCell)));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('sheet_unreadable');
  }
}
