import { z } from 'zod';
import { line, paragraphs, phone } from '../common';

/** What 特定商取引法 asks a business seller to publish. */
export const disclosure = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  personInCharge: z.string(),
  returnsTerms: z.string(),
});
export type Disclosure = z.output<typeof disclosure>;

/** What the seller writes. The name is the company name that an operator checked. */
export const disclosureInput = z.object({
  address: line(5, 200),
  phone,
  personInCharge: line(1, 100),
  returnsTerms: paragraphs(1, 1000),
});
