import { Screen } from '@/components/ui';

export default function EarningsScreen() {
  return <Screen title="Earnings" />;
}
