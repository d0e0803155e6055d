import fc from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema._JSONSchema;

/** Set SEED and RUNS to search further than the suite does. */
export const runsOf = (numRuns: number) => ({
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? numRuns),
});

const oddNumber = fc.constantFrom(0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e21, 1e308);
const oddDay = fc.constantFrom(
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '2027-02-29',
  '2027-01-01',
);
const oddInstant = oddDay.map((day) => `${day}T00:00:00Z`);

const FRAGMENTS = [
  ...[
    '\0',
    '\ud800',
    '\r\n',
    ' ',
    '\u202e',
    '\u0301',
    '\ufeff',
    '😀',
    'ﷺ',
    'İ',
    'ế',
    'ｶﾞ',
    'ー',
    '珈琲',
  ],
  ...["'", '"', '\\', '%', '_', ':*', '&', '|', '!', '(', '<->', '{', ',', '=', '$1', '../'],
  ...[
    '__proto__',
    'constructor',
    'null',
    'cà phê',
    '0',
    '９',
    '99999999999999999999',
    '¥',
    '#',
    '-',
  ],
];

export const oddText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 6 }),
  fc.string({ unit: 'binary' }),
  fc.tuple(fc.constantFrom(...FRAGMENTS), fc.nat(300)).map(([text, times]) => text.repeat(times)),
  oddNumber.map(String),
  oddDay,
);

export const junk = fc.oneof(oddText, oddNumber, fc.jsonValue({ maxDepth: 2 }));

const anId = fc.uuid();

/** In each shape that our lists use, with values that a column may not be able to hold. */
export const forgedCursor = fc
  .oneof(
    anId,
    oddNumber,
    fc.tuple(fc.boolean(), oddNumber),
    fc.tuple(oddDay, anId),
    fc.tuple(oddInstant, anId),
    fc.record({ priceJpy: oddNumber, serial: oddNumber, strictness: fc.constant('strict') }),
  )
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

function valuesOf(schema: Schema | Schema[] | undefined, ids: string[]): fc.Arbitrary<unknown> {
  if (typeof schema !== 'object' || Array.isArray(schema)) return junk;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => valuesOf(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.format === 'uuid') return fc.oneof(fc.constantFrom(...ids), anId);
  if (schema.format === 'date') return oddDay;
  if (schema.type === 'string') return oddText;
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'array') return fc.array(valuesOf(schema.items, ids), { maxLength: 3 });
  if (schema.type !== 'object') return fc.oneof(oddNumber, fc.nat(10_000));
  return fc.record(Object.fromEntries(fieldsIn(schema, ids)));
}

function fieldsIn(schema: Schema, ids: string[]): [string, fc.Arbitrary<unknown>][] {
  if (typeof schema !== 'object') return [];
  const choices = schema.anyOf ?? schema.oneOf ?? [];
  return Object.entries(schema.properties ?? {})
    .map(([name, field]): [string, fc.Arbitrary<unknown>] => [name, valuesOf(field, ids)])
    .concat(choices.flatMap((choice) => fieldsIn(choice, ids)));
}

/** Each field of a schema, with values of its type. `ids` are of real records. */
export const fieldsOf = (schema: z.ZodType, ids: string[]) =>
  fieldsIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), ids);

/** A sound file with a few spans cut out or overwritten. */
export const damaged = (file: Buffer) =>
  fc
    .array(fc.tuple(fc.nat(), fc.nat(8), fc.oneof(oddText, fc.uint8Array({ maxLength: 8 }))), {
      minLength: 1,
      maxLength: 3,
    })
    .map((edits) =>
      edits.reduce<Buffer>((bytes, [place, cut, insert]) => {
        const at = place % (bytes.length + 1);
        const added = typeof insert === 'string' ? Buffer.from(insert) : insert;
        return Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + cut)]);
      }, file),
    );
