import { Screen } from '@/components/ui';

export default function AddressesScreen() {
  return <Screen title="Addresses" />;
}
