import type { ComponentProps } from 'react';
import { Screen } from './Screen';
import { QueryState } from './states';

type PendingScreenProps = Omit<ComponentProps<typeof Screen>, 'children'> &
  Pick<ComponentProps<typeof QueryState<unknown>>, 'query' | 'skeleton'>;

/** Stands in for a screen that cannot be drawn, header and footer too, until a query answers. */
export function PendingScreen({ query, skeleton, ...screen }: PendingScreenProps) {
  return (
    <Screen {...screen}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
