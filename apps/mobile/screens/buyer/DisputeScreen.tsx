import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function DisputeScreen(_props: StaticScreenProps<{ id: string }>) {
  return <Screen title="Dispute" />;
}
