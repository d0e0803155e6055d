import { MINUTE, serviceCalls } from '@marketplace/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';

/** The answer is no account's, so it outlasts a sign-in. */
export const useServerMode = () =>
  useQuery({
    queryKey: ['server', 'mode'],
    queryFn: () => api(serviceCalls.health),
    staleTime: 10 * MINUTE,
  });

export const useSandbox = (): boolean => useServerMode().data?.mode === 'sandbox';
