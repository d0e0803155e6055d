import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldErrors } from '../errors';
import { shipment, trackingUrl } from './tracking';

test.each([
  ['yamato', '444413758703', '444413758703'],
  ['yamato', '４４４４ー１３７５ー８７０３', '444413758703'],
  ['sagawa', '5125 4751 4334', '512547514334'],
  ['japan_post', '4055-4842-4886', '405548424886'],
  ['japan_post', 'rb 123 456 785 gb', 'RB123456785GB'],
  ['japan_post', 'EJ000000005JP', 'EJ000000005JP'],
  ['japan_post', 'EJ000600000JP', 'EJ000600000JP'],
  ['other', 'seino-0012345', 'SEINO0012345'],
])('%s takes %s', (carrier, typed, trackingNo) => {
  expect(shipment.parse({ carrier, trackingNo: typed })).toEqual({ carrier, trackingNo });
});

test.each([
  ['yamato', '444413758704'],
  ['yamato', '44441375870'],
  ['yamato', 'RB123456785GB'],
  ['sagawa', '512547514343'],
  ['japan_post', 'RB123456784GB'],
  ['other', '<b>1234</b>'],
])('%s refuses %s beside the field', (carrier, trackingNo) => {
  const { error } = shipment.safeParse({ carrier, trackingNo });
  expect(error && fieldErrors(error)).toEqual({ trackingNo: 'invalid_tracking_number' });
});

test('a blank number is missing rather than wrong', () => {
  const { error } = shipment.safeParse({ carrier: 'yamato', trackingNo: ' ' });
  expect(error && fieldErrors(error)).toEqual({ trackingNo: 'required' });
});

test('any eleven digits have exactly one check digit', () => {
  const oneCheckDigit = fc.property(
    fc.constantFrom('yamato', 'sagawa', 'japan_post'),
    fc.stringMatching(/^\d{11}$/),
    (carrier, digits) => {
      const accepted = [...'0123456789'].filter(
        (check) => shipment.safeParse({ carrier, trackingNo: digits + check }).success,
      );
      expect(accepted).toEqual([String(BigInt(digits) % 7n)]);
    },
  );
  fc.assert(oneCheckDigit, { seed: 20270131 });
});

test('only a known carrier has a tracking page', () => {
  expect(trackingUrl({ carrier: 'sagawa', trackingNo: '512547514334' })).toBe(
    'https://k2k.sagawa-exp.co.jp/p/web/okurijosearch.do?okurijoNo=512547514334',
  );
  expect(trackingUrl({ carrier: 'other', trackingNo: 'SEINO0012345' })).toBeNull();
});
