import type { PaymentProvider } from '../platform/paymentProvider';

/** The providers that production's settings set up. */
export async function configuredProviders(_env: NodeJS.ProcessEnv): Promise<PaymentProvider[]> {
  return [];
}
