import { Screen } from '@/components/ui';

export default function OperatorStatementsScreen() {
  return <Screen title="OperatorStatements" />;
}
