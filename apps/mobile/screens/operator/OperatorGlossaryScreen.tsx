import { Screen } from '@/components/ui';

export default function OperatorGlossaryScreen() {
  return <Screen title="OperatorGlossary" />;
}
