import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { UnreadableStatement } from './statement';

const CHUNK_BYTES = 32 * 1024;

async function* chunksOf(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    // Lets the server answer other requests while a long file is read.
    await setImmediate();
  }
}

/** Each row of delimited text with its number, counted as a spreadsheet counts them. */
export async function* rowsOf(text: string, delimiter: string) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: CHUNK_BYTES,
  });
  const rows: AsyncIterable<string[]> = Readable.from(chunksOf(Buffer.from(text))).pipe(parser);
  let row = 0;
  try {
    for await (const cells of rows) yield { row: ++row, cells };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableStatement('statement_bad_row', { row: parser.info.records + 1 });
  }
}
