import { Screen } from '@/components/ui';

export default function OperatorReversalsScreen() {
  return <Screen title="OperatorReversals" />;
}
