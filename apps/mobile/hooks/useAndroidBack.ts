import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useScreenInView } from './useScreenInView';

/** While given, `onBack` answers Android's back button instead of the navigator. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const inView = useScreenInView();
  useEffect(() => {
    if (!onBack || !inView || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, inView]);
}
