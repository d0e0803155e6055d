import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FavouriteIds } from '@/components/listings/FavouriteIds';
import { ExpiredSession } from '@/components/signIn/ExpiredSession';
import { ConfirmHost } from '@/components/ui/confirm';
import { LayerProvider } from '@/components/ui/Layer';
import { ToastHost } from '@/components/ui/toast';
import { queryClient } from '@/lib/api';

const overlays = (
  <>
    <ToastHost />
    <ConfirmHost />
    <ExpiredSession />
  </>
);

export function Providers({ children }: { children: ReactNode }) {
  return (
    <QueryClientProvider client={queryClient}>
      <FavouriteIds>
        <LayerProvider overlays={overlays}>{children}</LayerProvider>
      </FavouriteIds>
    </QueryClientProvider>
  );
}
