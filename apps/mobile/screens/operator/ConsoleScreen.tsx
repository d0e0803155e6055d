import { Screen } from '@/components/ui';

export default function ConsoleScreen() {
  return <Screen title="Console" />;
}
