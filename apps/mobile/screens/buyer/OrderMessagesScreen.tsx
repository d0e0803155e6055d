import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function OrderMessagesScreen(_props: StaticScreenProps<{ orderId: string }>) {
  return <Screen title="OrderMessages" />;
}
