import { Screen } from '@/components/ui';

export default function SettingsScreen() {
  return <Screen title="Settings" />;
}
