import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FadeIn } from './FadeIn';
import { Layer } from './Layer';
import { Text } from './Text';
import { TypedFields, useDismissal } from './unsaved';

interface DialogProps {
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

function OpenDialog({ onClose, title, message, children }: DialogProps) {
  const { typed, dismiss } = useDismissal(onClose);
  return (
    <Layer label={title} onClose={dismiss}>
      <FadeIn fill>
        <SafeAreaView style={{ flex: 1, backgroundColor: 'rgba(0,0,0,0.5)' }}>
          <View className="flex-1 items-center justify-center p-6">
            <View className="max-h-full w-full max-w-sm rounded-header bg-surface">
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {message ? <Text tone="muted">{message}</Text> : null}
                <TypedFields value={typed}>{children}</TypedFields>
              </ScrollView>
            </View>
          </View>
        </SafeAreaView>
      </FadeIn>
    </Layer>
  );
}

export const Dialog = (props: DialogProps) => (props.open ? <OpenDialog {...props} /> : null);
