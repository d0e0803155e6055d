import { NavigationContext } from '@react-navigation/native';
import { startTransition, use, useEffect, useState } from 'react';

/** As `useIsFocused`, but also for what is drawn outside every screen, which is always in view. */
export function useScreenInView(): boolean {
  const navigation = use(NavigationContext);
  const [inView, setInView] = useState(navigation?.isFocused() ?? true);

  useEffect(() => {
    if (!navigation) return;
    function follow() {
      if (navigation?.isFocused()) setInView(true);
      // The screen that was opened is painted before the one that was left is drawn again.
      else startTransition(() => setInView(false));
    }
    follow();
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return inView;
}
