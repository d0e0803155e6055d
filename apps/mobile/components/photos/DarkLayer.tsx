import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Layer, Text } from '@/components/ui';

interface Props {
  label: string;
  caption?: string;
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The black, full-window frame of the camera and the viewer. It measures its own safe area. */
export function DarkLayer({ label, caption, action, onClose, children }: Props) {
  const { t } = useTranslation();
  return (
    <Layer label={label} onClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaProvider style={{ backgroundColor: 'black' }}>
        <SafeAreaView style={{ flex: 1 }}>
          <View className="flex-row items-center px-2 py-1">
            <IconButton icon="close" tone="inverse" label={t('common.close')} onPress={onClose} />
            <Text aria-live="polite" variant="label" tone="inverse" className="flex-1 text-center">
              {caption}
            </Text>
            <View className="w-11">{action}</View>
          </View>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </Layer>
  );
}
