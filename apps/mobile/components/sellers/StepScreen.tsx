import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, Steps, Text } from '@/components/ui';
import type { ComponentProps } from 'react';

type StepScreenProps = ComponentProps<typeof Screen> & ComponentProps<typeof Steps>;

/** A screen under numbered step circles. */
export function StepScreen({ labels, current, ...screen }: StepScreenProps) {
  const top = (
    <View className="px-2 pb-1 pt-3">
      <Steps labels={labels} current={current} />
    </View>
  );
  return <Screen background="surface" top={top} {...screen} />;
}

export function StepHeading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="gap-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children ? <Text tone="muted">{children}</Text> : null}
    </View>
  );
}
