import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAskToDiscard } from '@/components/ui/unsaved';

/** Asks before the screen is left while it holds unsaved input. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });
}
