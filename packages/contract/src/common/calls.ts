import { z } from 'zod';
import { defineCall } from './call';

export const serviceCalls = {
  health: defineCall({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database, and the mode it runs in',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok'), mode: z.enum(['sandbox', 'production']) }),
  }),
};
