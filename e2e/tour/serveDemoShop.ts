// For the tour under the phone presets, since Jest cannot load this folder. It serves the demo shop
// until its parent disconnects, and tells the parent how to open each route.
import { demoEmail } from '@marketplace/contract';
import { once } from 'node:events';
import { startSandbox } from '../support/sandbox';
import { Shop } from '../support/Shop';
import { linkTo, routePaths, visitorOf } from './routes';

const { origin, stop } = await startSandbox({ demoShop: true });
try {
  const shop = new Shop(origin);
  const visits = [];
  for (const route of routePaths()) {
    const role = visitorOf(route);
    const as = await shop.user(role, { email: demoEmail(role) });
    visits.push({ route, link: await linkTo(route, as, shop), user: as.user, token: as.token });
  }
  process.send?.({ origin, visits });
  await once(process, 'disconnect');
} finally {
  await stop();
}
