import { prefectureName } from '../common';
import type { AddressSnapshot } from './calls';

/** An address as Japanese carriers read it, whatever the reader's language. */
export function addressLines(address: AddressSnapshot): string[] {
  const { postalCode, prefecture, city, line1, line2 } = address;
  return [
    `〒${postalCode.slice(0, 3)}-${postalCode.slice(3)}`,
    `${prefectureName(prefecture, 'ja')} ${city} ${line1}`,
    ...(line2 ? [line2] : []),
  ];
}
