import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { TypedFields, useDismissal } from './unsaved';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view under the title while the rest scrolls. */
  top?: ReactNode;
  footer?: ReactNode;
  /** Takes most of the window whatever it holds, for content whose height keeps changing. */
  tall?: boolean;
  children: ReactNode;
}

function OpenSheet({ onClose, title, top, footer, tall = false, children }: SheetProps) {
  const { t } = useTranslation();
  const { typed, dismiss } = useDismissal(onClose);
  const header = (
    <View className="bg-surface">
      <View className="flex-row items-center pb-1 pl-5 pr-2">
        <Text
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.4}
          numberOfLines={3}
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
      </View>
      {top ? <View className="px-5 pb-2">{top}</View> : null}
    </View>
  );
  return (
    <Layer label={title} onClose={dismiss}>
      <SheetPanel
        tall={tall}
        onDismiss={dismiss}
        header={header}
        footer={
          footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null
        }
      >
        <View className="gap-4 px-5 pb-5 pt-1">
          <TypedFields value={typed}>{children}</TypedFields>
        </View>
      </SheetPanel>
    </Layer>
  );
}

/** A bottom sheet that scrolls. Its content is mounted only while it is open. */
export const Sheet = (props: SheetProps) => (props.open ? <OpenSheet {...props} /> : null);
