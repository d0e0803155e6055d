import type { Context, Viewer } from '../platform/context';
import { refuse } from '../platform/errors';
import { decisions } from './tables';

type Decision = Omit<typeof decisions.$inferInsert, 'id' | 'at'>;

export async function logDecision({ db, clock }: Context, decision: Decision): Promise<void> {
  await db.insert(decisions).values({ ...decision, at: clock.now() });
}

export function refuseOwnCase(operator: Viewer, ...partyIds: string[]): void {
  if (partyIds.includes(operator.id)) refuse('own_case');
}
