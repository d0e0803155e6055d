import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function ListingFormScreen(
  _props: StaticScreenProps<
    { draftId?: string; editId?: string; similarToId?: string; resaleOrderId?: string } | undefined
  >,
) {
  return <Screen title="ListingForm" />;
}
