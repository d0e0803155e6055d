import { Screen } from '@/components/ui';

export default function OperatorLookupScreen() {
  return <Screen title="OperatorLookup" />;
}
