import { MINUTE, serviceCalls } from '@marketplace/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';

/** Whether the server is the sandbox. The answer is no account's, so it outlasts a sign-in. */
export function useSandbox(): boolean {
  const { data } = useQuery({
    queryKey: ['server', 'mode'],
    queryFn: () => api(serviceCalls.health),
    staleTime: 10 * MINUTE,
  });
  return data?.mode === 'sandbox';
}
