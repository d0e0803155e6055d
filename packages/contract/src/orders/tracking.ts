import { z } from 'zod';
import { line, withoutSeparators } from '../common';

export const carriers = ['yamato', 'sagawa', 'japan_post', 'other'] as const;
export type Carrier = (typeof carriers)[number];

/** Domestic slips end in the remainder of the other digits, read as one number, divided by 7. */
const endsInRemainder = (number: string) =>
  Number(number.slice(0, -1)) % 7 === Number(number.at(-1));

/** The international postal format, UPU S10. */
function isPostalItemNumber(number: string): boolean {
  if (!/^[A-Z]{2}\d{9}[A-Z]{2}$/.test(number)) return false;
  const sum = [8, 6, 4, 2, 3, 5, 9, 7].reduce(
    (total, weight, i) => total + weight * Number(number[i + 2]),
    0,
  );
  const check = 11 - (sum % 11);
  return Number(number[10]) === (check === 11 ? 5 : check % 10);
}

const checks: Record<Carrier, (number: string) => boolean> = {
  yamato: (number) => /^\d{12}$/.test(number) && endsInRemainder(number),
  sagawa: (number) => /^(\d{10}|\d{12})$/.test(number) && endsInRemainder(number),
  japan_post: (number) =>
    (/^\d{11,12}$/.test(number) && endsInRemainder(number)) || isPostalItemNumber(number),
  other: (number) => /^[A-Z\d]{4,40}$/.test(number),
};

export const shipment = z
  .object({
    carrier: z.enum(carriers, 'required'),
    trackingNo: line(1, 60).overwrite((text) => withoutSeparators(text).toUpperCase()),
  })
  .refine(({ carrier, trackingNo }) => checks[carrier](trackingNo), {
    path: ['trackingNo'],
    error: 'invalid_tracking_number',
  });
export type Shipment = z.output<typeof shipment>;

const trackingPages: Record<Carrier, string | null> = {
  yamato: 'https://toi.kuronekoyamato.co.jp/cgi-bin/tneko?number00=1&number01=',
  sagawa: 'https://k2k.sagawa-exp.co.jp/p/web/okurijosearch.do?okurijoNo=',
  japan_post:
    'https://trackings.post.japanpost.jp/services/srv/search/direct?locale=ja&reqCodeNo1=',
  other: null,
};

export function trackingUrl({ carrier, trackingNo }: Shipment): string | null {
  const page = trackingPages[carrier];
  return page && page + encodeURIComponent(trackingNo);
}
