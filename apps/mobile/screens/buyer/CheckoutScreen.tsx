import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function CheckoutScreen(_props: StaticScreenProps<{ listingId: string }>) {
  return <Screen title="Checkout" />;
}
