import { HOUR, isOnline, later, SECOND } from '@marketplace/contract';
import { askProvider } from '../orders/paymentStatus';
import { findAttempt, followAttemptJob, startAttempt } from '../payments/attempts';
import { providerNamed } from '../payments/providers';
import { worker } from '../platform/jobs';

export const followAttemptWorker = worker(followAttemptJob, async (context, { key }) => {
  const found = await findAttempt(context, key);
  if (found?.state !== 'open' && found?.state !== 'closed') return;
  const attempt = await startAttempt(context, found);
  const { reference, state, method, expiresAt } = attempt;
  if (reference === null) return;

  if (state === 'closed')
    await providerNamed(context, attempt.provider).cancel({ attemptId: key, reference });
  const pending = (await askProvider(context, attempt)) === 'pending';
  const now = context.clock.now();
  if (pending && state === 'open' && now < expiresAt)
    return later(now, isOnline(method) ? 5 * SECOND : HOUR);
});
