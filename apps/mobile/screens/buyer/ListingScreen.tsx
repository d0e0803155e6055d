import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function ListingScreen(_props: StaticScreenProps<{ id: string }>) {
  return <Screen title="Listing" />;
}
