import type { Context } from '../platform/context';
import { decisions } from './tables';

type Decision = Omit<typeof decisions.$inferInsert, 'id' | 'at'>;

export async function logDecision({ db, clock }: Context, decision: Decision): Promise<void> {
  await db.insert(decisions).values({ ...decision, at: clock.now() });
}
