import type { DemoRole } from '@marketplace/contract';
import type { Chapter } from './chapter';
import { linkTo, routePaths, visitorOf } from './routes';

const nameOf = (route: string) =>
  ({ '': 'home', '*': 'not-found' })[route] ?? route.replace(/:\w+/, 'one').replaceAll('/', '-');

export const everyRoute =
  (role: DemoRole): Chapter =>
  async (tour) => {
    const as = await tour.demo(role);
    const visit = await tour.visit('/', { as, onLaptop: role !== 'buyer' });
    for (const route of routePaths().filter((route) => visitorOf(route) === role)) {
      await visit.go(await linkTo(route, as, tour.shop));
      await visit.see(nameOf(route));
    }
  };
