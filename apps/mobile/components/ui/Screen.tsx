import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { startTransition, use, useEffect, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { textColumn } from '@/constants/scalable';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useGoBack } from '@/hooks/useGoBack';
import { useScreenInView } from '@/hooks/useScreenInView';
import { useReadingStart } from '@/hooks/useScreenReader';
import { IconButton } from './Button';
import { GradientHeader } from './GradientHeader';
import { Text } from './Text';

export const useIsTab = (): boolean => use(BottomTabBarHeightContext) !== undefined;

interface ScreenProps {
  title: string;
  /** `gradient` is the default for a tab and `plain` for the rest. With `none`, draw your own. */
  header?: 'plain' | 'gradient' | 'none';
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Replaces going back, as between steps. */
  onBack?: () => void;
  /** Fixed under the header, such as tabs or steps. */
  top?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** False for content that reaches the edges. */
  padded?: boolean;
  background?: 'page' | 'surface';
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

function Header({ title, header, actions, onBack }: ScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isTab = useIsTab();
  const back = onBack ?? (isTab ? undefined : goBack);
  const gradient = header ? header === 'gradient' : isTab;
  const tone = gradient ? 'inverse' : 'ink';
  const inView = useScreenInView();
  const start = useReadingStart<View>(inView && !isTab && title);

  const row = (
    <View
      className={`min-h-14 flex-row flex-wrap content-center items-center justify-end gap-1 pr-2 ${back ? 'pl-1' : 'pl-5'}`}
    >
      {back && (
        <IconButton icon="chevron-back" tone={tone} label={t('common.back')} onPress={back} />
      )}
      <View
        ref={start}
        accessible
        role={title ? 'heading' : undefined}
        tabIndex={-1}
        style={textColumn(60)}
        className="web:outline-none"
      >
        <Text
          variant={back ? 'heading' : 'title'}
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
  if (gradient) return <GradientHeader className="py-1">{row}</GradientHeader>;
  return (
    <View className="border-b border-line bg-surface" style={{ paddingTop: top }}>
      {row}
    </View>
  );
}

export function Screen(props: ScreenProps) {
  const {
    title,
    top,
    footer,
    scroll = true,
    padded = true,
    background,
    scrollRef,
    children,
  } = props;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottom = useIsTab() ? 0 : insets.bottom;

  useAndroidBack(props.onBack);
  // A title draws the navigator again, which can wait until the screen is painted.
  useEffect(() => startTransition(() => navigation.setOptions({ title })), [navigation, title]);

  return (
    <View className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-page'}`}>
      {props.header !== 'none' && <Header {...props} />}
      {top}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // As a flex box, a browser would lay out all that is in it again for each key typed.
          className="flex-1 web:block"
          // So that a page of text alone can be scrolled from a keyboard.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
        >
          <View className={padded ? 'gap-4 p-4' : 'gap-0'}>{children}</View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        // With large text a footer could fill the window, so past half of it the footer scrolls.
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          className="max-h-[50%] shrink-0 grow-0 border-t border-line bg-surface"
        >
          <View className="gap-2 px-4 pt-3" style={{ paddingBottom: Math.max(bottom, 12) }}>
            {footer}
          </View>
        </ScrollView>
      ) : null}
    </View>
  );
}
