import { z } from 'zod';

/** What 特定商取引法 asks a business seller to publish. */
export const disclosure = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  personInCharge: z.string(),
  returnsTerms: z.string(),
});
export type Disclosure = z.output<typeof disclosure>;
