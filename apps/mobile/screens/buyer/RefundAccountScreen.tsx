import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function RefundAccountScreen(_props: StaticScreenProps<{ refundId: string }>) {
  return <Screen title="RefundAccount" />;
}
