import { SECOND } from '@marketplace/contract';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/lib/screenReader';
import { createStore, useStore } from '@/lib/store';
import { Text } from './Text';

export const shownToast = createStore<{ text: string } | null>(null);

/** Says briefly that something was done. A refusal belongs beside its action instead. */
export function toast(text: string): void {
  shownToast.set({ text });
  announce(text);
}

export function ToastHost() {
  const current = useStore(shownToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(() => shownToast.set(null), 3.5 * SECOND);
    return () => clearTimeout(timer);
  }, [current]);

  if (!current) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + 92, pointerEvents: 'none' }}
    >
      {/* A browser does not read out a `status` that arrives together with its text. */}
      <View role="alert" className="max-w-md rounded-panel bg-ink px-4 py-3">
        <Text variant="label" tone="inverse">
          {current.text}
        </Text>
      </View>
    </View>
  );
}
