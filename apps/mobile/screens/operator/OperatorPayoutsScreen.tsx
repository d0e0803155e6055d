import { Screen } from '@/components/ui';

export default function OperatorPayoutsScreen() {
  return <Screen title="OperatorPayouts" />;
}
