import { payoutCalls, reversalBearers, statementCalls } from '@marketplace/contract';
import type { Payment } from './provider';
import type { Action, World } from './world';

/** Buyers at the provider, and the provider's events: late, twice, out of order or never. */
export function providerActions(world: World) {
  const { random, provider, app } = world;
  const { state } = provider;
  const paid: Payment[] = [];

  async function pay() {
    const attempt = random.pick(world.live('payment_attempts'));
    if (!attempt) return;
    if (attempt.reference === null) {
      await app.http.inject(`/pay/${attempt.pageToken}`);
      await world.check();
    }
    // Without the provider's answer to the start, the buyer has no page or slip to pay by.
    const reference = world.mirror.rows.payment_attempts.get(attempt.id)?.reference;
    const payment = provider.payments.get(reference ?? '');
    if (payment?.status.state !== 'pending') return;
    const gaveUp = attempt.method !== 'konbini' && random.chance(0.2);
    provider.settle(payment, gaveUp ? random.oneOf(['failed', 'cancelled']) : 'paid');
    if (!gaveUp) paid.push(payment);
    if (random.chance(0.6)) await deliver(state.events.length - 1);
  }

  async function deliver(index: number) {
    const [event] = state.events.splice(index, 1);
    if (!event) return;
    // Nothing but its event tells of a chargeback, so that one is sent until it is taken.
    if (!event.reversal && random.chance(0.1)) return world.count('events lost');
    const isHint = !event.reversal && random.chance(0.2);
    const { statusCode } = await app.http.inject({
      method: 'POST',
      url: `/pay/events/${provider.adapter.name}`,
      payload: isHint ? { attemptId: event.attemptId } : event,
    });
    world.count('events delivered');
    if (statusCode >= 400 || random.chance(0.25)) state.events.push(event);
  }

  async function chargeBack() {
    const payment = random.pick(paid.slice(-100));
    const leftJpy = payment ? payment.amountJpy - payment.returnedJpy : 0;
    if (!payment || leftJpy === 0) return;
    provider.chargeBack(payment, random.chance(0.7) ? leftJpy : random.between(1, leftJpy));
  }

  async function decideReversal() {
    const reversal = random.pick(world.live('reversals'));
    if (!reversal) return;
    const borneBy = random.oneOf(reversalBearers);
    const decided = await world.ask(world.operator, statementCalls.decideReversal, {
      params: { id: reversal.id },
      body: { borneBy, reason: 'Simulated' },
    });
    if (!decided || borneBy !== 'nobody') return;
    if (reversal.kind === 'chargeback') state.unbookedJpy.push(reversal.amountJpy);
    else world.books.bankMoved(reversal.amountJpy);
  }

  async function settleToBank() {
    const amountJpy = random.between(1, 50_000);
    const body = { kind: 'settlement', amountJpy, note: 'Simulated' } as const;
    state.unbookedJpy.push(-amountJpy);
    world.books.bankMoved(amountJpy);
    await world.ask(world.operator, payoutCalls.recordMovement, { body });
  }

  const actions: Action[] = [
    [2, settleToBank],
    [150, pay],
    [130, () => deliver(random.between(0, Math.max(0, state.events.length - 1)))],
    [10, async () => (state.down = !state.down && random.chance(0.15))],
    [4, chargeBack],
    [4, decideReversal],
  ];
  return {
    actions,
    async finish() {
      Object.assign(state, { down: false, failureRate: 0 });
      for (let left = 20 * state.events.length; left > 0; left--) await deliver(0);
    },
  };
}
