import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function OpenDisputeScreen(_props: StaticScreenProps<{ orderId: string }>) {
  return <Screen title="OpenDispute" />;
}
