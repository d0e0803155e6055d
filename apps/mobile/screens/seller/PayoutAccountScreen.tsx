import { Screen } from '@/components/ui';

export default function PayoutAccountScreen() {
  return <Screen title="PayoutAccount" />;
}
