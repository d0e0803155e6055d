import type { Refusals } from '../common';

export const searchRefusals = {} as const satisfies Refusals;
