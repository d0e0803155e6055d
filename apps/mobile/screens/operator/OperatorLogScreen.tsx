import { Screen } from '@/components/ui';

export default function OperatorLogScreen() {
  return <Screen title="OperatorLog" />;
}
