import { Screen } from '@/components/ui';

export default function OperatorFinanceScreen() {
  return <Screen title="OperatorFinance" />;
}
