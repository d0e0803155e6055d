import { payoutCalls } from '@marketplace/contract';
import { checkpointWorker } from '../ledger/totals';
import { currentPause } from '../pause/pause';
import { type Module, route } from '../platform/route';
import { moneyTotals } from './overview';
import { listWaitingMoney } from './waitingMoney';

export const financeModule: Module = {
  routes: [
    route(payoutCalls.finance, async (context) => ({
      ...(await moneyTotals(context)),
      pause: await currentPause(context.db),
    })),
    route(payoutCalls.waitingMoney, (context, { query }) => listWaitingMoney(context, query)),
  ],
  workers: [checkpointWorker],
};
