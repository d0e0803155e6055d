import { DrizzleQueryError } from 'drizzle-orm';
import { type Level, pino } from 'pino';

/** A failed query's own message lists its values, which may be personal, so only its cause is kept. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { query: error.query, ...describeError(error.cause) };
  if (!(error instanceof Error)) return { message: String(error) };
  return { stack: error.stack?.replace(/[^\s<>"']+@[^\s<>"'/]+\.[a-z]{2,}/gi, '[email]') };
}

export const createLog = (level: Level | 'silent') =>
  pino({ level, serializers: { err: describeError } });
