import { Screen } from '@/components/ui';

export default function ProfileScreen() {
  return <Screen title="Profile" />;
}
