import { Screen } from '@/components/ui';

export default function MyListingsScreen() {
  return <Screen title="MyListings" />;
}
