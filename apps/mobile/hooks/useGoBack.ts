import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to Home where there is nothing to go back to. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('Tabs'));
}
