import { paragraphs, REASON_LENGTH, type Explanation } from '@marketplace/contract';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export const OWN_WORDS = 'own_words';

const schema = z
  .object({ preset: z.string().min(1, 'required'), words: paragraphs(0, REASON_LENGTH) })
  .refine(({ preset, words }) => preset !== OWN_WORDS || words, {
    path: ['words'],
    message: 'required',
  })
  .transform(({ preset, words }): Explanation =>
    preset === OWN_WORDS ? { reason: words } : { reason: preset, note: words || undefined },
  );

/** A preset with an optional note, or a reason in the writer's own words. */
export function useExplanationForm(presets: readonly string[] = [OWN_WORDS]) {
  const [first = '', ...others] = presets;
  return useSchemaForm(schema, { preset: others.length === 0 ? first : '', words: '' });
}
