import type { ReactNode } from 'react';
import { View } from 'react-native';

interface TwoColumnsProps {
  first: ReactNode;
  /** Without it, the first column takes the whole width. */
  second?: ReactNode;
  /** Keeps the first column narrow, as for the facts beside a case's evidence. */
  narrowFirst?: boolean;
}

/** Side by side in a wide window, and one above the other on a phone. */
export function TwoColumns({ first, second, narrowFirst = false }: TwoColumnsProps) {
  return (
    <View className="gap-4 lg:flex-row lg:items-start">
      <View className={narrowFirst ? 'gap-4 lg:w-[420px]' : 'gap-4 lg:flex-1'}>{first}</View>
      {second ? <View className="gap-4 lg:flex-1">{second}</View> : null}
    </View>
  );
}
