import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { tints, tones, type Tint, type Tone } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For the rare colour that is no tone, such as a star's. */
  color?: string;
}

export function Icon({ name, size = 20, tone = 'ink', color = tones[tone] }: IconProps) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

export function RoundIcon({
  name,
  size = 36,
  tone = 'muted',
}: {
  name: IconName;
  size?: number;
  tone?: Tint;
}) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tints[tone] }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
