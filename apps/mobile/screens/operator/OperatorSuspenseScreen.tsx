import { Screen } from '@/components/ui';

export default function OperatorSuspenseScreen() {
  return <Screen title="OperatorSuspense" />;
}
