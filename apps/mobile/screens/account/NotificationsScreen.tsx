import { Screen } from '@/components/ui';

export default function NotificationsScreen() {
  return <Screen title="Notifications" />;
}
