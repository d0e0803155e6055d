import { Screen } from '@/components/ui';

export default function DeleteAccountScreen() {
  return <Screen title="DeleteAccount" />;
}
