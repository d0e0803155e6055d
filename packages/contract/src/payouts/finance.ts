import { z } from 'zod';
import { id, instant } from '../common';
import { outgoingPause, transferKinds } from './batch';
import { payoutWaits } from './payout';

export const moneyPlaces = ['bank', 'providers'] as const;
export type MoneyPlace = (typeof moneyPlaces)[number];

export const moneyOwners = [
  'open_orders',
  'sellers',
  'payouts',
  'refunds',
  'suspense',
  'reversals',
  'marketplace',
] as const;
export type MoneyOwner = (typeof moneyOwners)[number];

/** The same total twice: by where it is, and by whose it is. */
export const finance = z.object({
  totalJpy: z.number(),
  places: z.array(z.object({ place: z.enum(moneyPlaces), amountJpy: z.number() })),
  owners: z.array(z.object({ owner: z.enum(moneyOwners), amountJpy: z.number() })),
  pause: outgoingPause.nullable(),
});
export type Finance = z.output<typeof finance>;

export const waitingKinds = [...transferKinds, 'balance', 'suspense', 'reversal'] as const;
export type WaitingKind = (typeof waitingKinds)[number];

export const waitingReasons = [
  ...payoutWaits,
  'cut_off',
  'export',
  'bank_result',
  'provider',
  'approval',
  'decision',
] as const;
export type WaitingReason = (typeof waitingReasons)[number];

export const waitingMoney = z.object({
  id,
  kind: z.enum(waitingKinds),
  reason: z.enum(waitingReasons),
  amountJpy: z.number(),
  since: instant,
  orderId: id.nullable(),
  userId: id.nullable(),
  name: z.string().nullable(),
  departed: z.boolean().describe('The seller has deleted their account'),
});
export type WaitingMoney = z.output<typeof waitingMoney>;
