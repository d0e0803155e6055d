import { Screen } from '@/components/ui';

export default function SellScreen() {
  return <Screen title="Sell" />;
}
