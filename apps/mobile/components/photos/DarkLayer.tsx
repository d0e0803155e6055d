import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Layer, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useScreenReader';

interface Props {
  label: string;
  caption?: string;
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The black, full-window frame of the camera and the viewer. */
export function DarkLayer({ label, caption, action, onClose, children }: Props) {
  const { t } = useTranslation();
  useAnnouncement(caption);
  return (
    <Layer label={label} onClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaView style={{ flex: 1, backgroundColor: 'black' }}>
        <View className="flex-row items-center px-2 py-1">
          <IconButton icon="close" tone="inverse" label={t('common.close')} onPress={onClose} />
          <Text role="status" variant="label" tone="inverse" className="flex-1 text-center">
            {caption}
          </Text>
          <View className="w-11">{action}</View>
        </View>
        {children}
      </SafeAreaView>
    </Layer>
  );
}
