import type { Refusals } from '../common';

export const reportRefusals = {} as const satisfies Refusals;
