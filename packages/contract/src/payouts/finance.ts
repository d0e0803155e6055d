import { z } from 'zod';
import { id, instant } from '../common';

export const finance = z.object({
  bankJpy: z.number(),
  providersJpy: z.number(),
});

export const waitingMoney = z.object({ id, since: instant });
