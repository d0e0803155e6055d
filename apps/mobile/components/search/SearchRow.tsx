import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';

interface SearchRowProps {
  icon: IconName;
  text: string;
  details: string[];
  onPress: () => void;
  /** A button of its own at the row's end. */
  action?: ReactNode;
}

/** A search that one tap runs. */
export function SearchRow({ icon, text, details, onPress, action }: SearchRowProps) {
  return (
    <View role="listitem" className="flex-row items-center pr-1">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-1.5 active:bg-fill"
      >
        <Icon name={icon} size={18} tone="muted" />
        <View className="flex-1">
          <Text numberOfLines={1}>{text}</Text>
          {details.length > 0 && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          )}
        </View>
      </Pressable>
      {action}
    </View>
  );
}
