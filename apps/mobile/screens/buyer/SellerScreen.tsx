import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function SellerScreen(_props: StaticScreenProps<{ id: string }>) {
  return <Screen title="Seller" />;
}
