import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { textColumn } from '@/constants/scalable';
import type { Tint, Tone } from '@/constants/theme';
import { haptics } from '@/lib/haptics';
import { IconButton } from './Button';
import { Icon, RoundIcon, type IconName } from './Icon';
import { Text } from './Text';
import { toast } from './toast';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tint;
  /** Stands in the icon's place, such as an avatar. */
  leading?: ReactNode;
  /** Stands before the chevron, such as a status chip. */
  trailing?: ReactNode;
  /** Cuts each text to a line, for a row that does not scroll. */
  short?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  short,
  onPress,
}: ListRowProps) {
  const box = 'min-h-14 flex-row items-center gap-3 px-4 py-2';
  const lines = short ? 1 : undefined;
  const content = (
    <>
      {icon ? <RoundIcon name={icon} tone={tone} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View style={textColumn(80)}>
          <Text tone={tone === 'danger' ? 'danger' : 'ink'} numberOfLines={lines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" numberOfLines={lines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View className="max-w-full">{trailing}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View className={box}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${box} active:bg-fill`}>
      {content}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Pressable>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
  tone?: Tone;
}

/** A name on the left and its value on the right. */
export function DetailRow({ label, value, strong, tone }: DetailRowProps) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-4">
      <Text
        tone={strong ? 'ink' : 'muted'}
        weight={strong ? 'semibold' : 'regular'}
        style={textColumn(100)}
      >
        {label}
      </Text>
      <Text variant={strong ? 'title' : 'body'} tone={tone} className="ml-auto shrink text-right">
        {value}
      </Text>
    </View>
  );
}

/** A value to be typed elsewhere. `copyText` is what is copied, where it differs from what shows. */
export function CopyRow({
  label,
  value,
  copyText = value,
}: {
  label: string;
  value: string;
  copyText?: string;
}) {
  const { t } = useTranslation();

  async function copy() {
    await setStringAsync(copyText);
    haptics.tap();
    toast(t('common.copied'));
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text selectable variant="heading">
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        tone="brand"
        label={t('common.copyNamed', { name: label })}
        onPress={copy}
      />
    </View>
  );
}
