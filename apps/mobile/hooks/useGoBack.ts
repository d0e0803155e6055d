import { useNavigation } from '@react-navigation/native';

/** Goes back, or to Home where there is nothing to go back to. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs', { screen: 'Home' });
}
