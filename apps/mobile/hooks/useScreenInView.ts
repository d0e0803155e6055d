import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';

/** As `useIsFocused`, but also for what is drawn outside every screen, which is always in view. */
export function useScreenInView(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = (listener: () => void) => {
    const stops = [
      navigation?.addListener('focus', listener),
      navigation?.addListener('blur', listener),
    ];
    return () => stops.forEach((stop) => stop?.());
  };
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
