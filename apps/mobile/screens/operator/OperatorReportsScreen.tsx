import { Screen } from '@/components/ui';

export default function OperatorReportsScreen() {
  return <Screen title="OperatorReports" />;
}
