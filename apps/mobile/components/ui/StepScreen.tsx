import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from './Screen';
import { Steps } from './Steps';
import { Text } from './Text';

type StepScreenProps = ComponentProps<typeof Screen> & ComponentProps<typeof Steps>;

/** A screen under numbered step circles. */
export function StepScreen({ labels, current, ...screen }: StepScreenProps) {
  const top = (
    <View className="border-b border-line px-2 pb-2 pt-3">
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
