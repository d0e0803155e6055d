import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/ui';

const tabs = [
  { name: 'Home', icon: 'home' },
  { name: 'Search', icon: 'search' },
  { name: 'Sell', icon: 'add-circle' },
  { name: 'Orders', icon: 'receipt' },
  { name: 'Account', icon: 'person-circle' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function open(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View className="border-t border-line bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs.map(({ name, icon }) => {
          const active = state.routes[state.index]?.name === name;
          const tone = active ? 'brand' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => open(name)}
              className="min-h-14 flex-1 items-center justify-center pt-1 active:opacity-60"
            >
              <Icon name={active ? icon : `${icon}-outline`} size={24} tone={tone} />
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
