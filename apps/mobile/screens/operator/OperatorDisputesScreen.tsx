import { Screen } from '@/components/ui';

export default function OperatorDisputesScreen() {
  return <Screen title="OperatorDisputes" />;
}
