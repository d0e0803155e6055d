import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionBand } from './surfaces';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionBand title={title} />
      <View className="gap-3 p-4">{children}</View>
    </>
  );
}
