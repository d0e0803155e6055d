import { SECOND } from '@marketplace/contract';
import { useEffect, useState } from 'react';

/** Milliseconds to a deadline by the server's clock. The phone's only measures what has elapsed. */
export function useTimeLeft(deadline: string, serverNow: string, receivedAt: number): number {
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);

  const elapsed = Math.max(phoneNow - receivedAt, 0);
  return Math.max(Date.parse(deadline) - Date.parse(serverNow) - elapsed, 0);
}
