import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function ImportPapersScreen(
  _props: StaticScreenProps<{ listingId?: string } | undefined>,
) {
  return <Screen title="ImportPapers" />;
}
