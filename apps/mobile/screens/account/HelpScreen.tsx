import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function HelpScreen(
  _props: StaticScreenProps<{
    topic: 'protection' | 'fees' | 'prohibited' | 'terms' | 'privacy' | 'disclosure';
  }>,
) {
  return <Screen title="Help" />;
}
