import { Screen } from '@/components/ui';

export default function ListingSheetScreen() {
  return <Screen title="ListingSheet" />;
}
