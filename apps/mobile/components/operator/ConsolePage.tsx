import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Screen } from '@/components/ui';

/** A screen under the console. Reloaded or opened by a link, it still leads back to the console. */
export function ConsolePage(props: ComponentProps<typeof Screen>) {
  const navigation = useNavigation();

  function back() {
    const before = navigation.getState()?.routes.at(-2);
    if (before && before.name !== 'Tabs') navigation.goBack();
    else navigation.dispatch(StackActions.replace('Console'));
  }

  return <Screen onBack={back} {...props} />;
}
