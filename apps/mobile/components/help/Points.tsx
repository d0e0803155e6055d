import { View } from 'react-native';
import { Panel, RoundIcon, Text, type IconName } from '@/components/ui';
import type { Tint } from '@/constants/theme';

interface Point {
  icon: IconName;
  title: string;
  text: string;
}

/** A panel of short explanations, each beside an icon. */
export function Points({ tone, points }: { tone: Tint; points: Point[] }) {
  return (
    <Panel>
      {points.map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3 py-1">
          <RoundIcon name={icon} tone={tone} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" weight="semibold">
              {title}
            </Text>
            <Text tone="muted">{text}</Text>
          </View>
        </View>
      ))}
    </Panel>
  );
}
