import type { ReactNode } from 'react';

/** A phone keeps a covered screen laid out by itself. */
export function KeepsLayout({ children }: { children: ReactNode }) {
  return children;
}
