import { Screen } from '@/components/ui';

export default function OperatorVerificationsScreen() {
  return <Screen title="OperatorVerifications" />;
}
