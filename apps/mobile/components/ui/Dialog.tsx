import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FadeIn } from './FadeIn';
import { Layer } from './Layer';
import { Text } from './Text';

interface DialogProps {
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

export function Dialog({ open, onClose, title, message, children }: DialogProps) {
  if (!open) return null;
  return (
    <Layer label={title} onClose={onClose}>
      <FadeIn fill>
        <View className="flex-1 items-center justify-center bg-black/50 px-6 py-12">
          <View className="max-h-full w-full max-w-sm rounded-header bg-surface">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
            </ScrollView>
          </View>
        </View>
      </FadeIn>
    </Layer>
  );
}
