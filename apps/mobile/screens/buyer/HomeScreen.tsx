import { Screen } from '@/components/ui';

export default function HomeScreen() {
  return <Screen title="Home" />;
}
