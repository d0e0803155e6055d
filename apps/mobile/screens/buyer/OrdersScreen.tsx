import { Screen } from '@/components/ui';

export default function OrdersScreen() {
  return <Screen title="Orders" />;
}
