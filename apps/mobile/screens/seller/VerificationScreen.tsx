import { Screen } from '@/components/ui';

export default function VerificationScreen() {
  return <Screen title="Verification" />;
}
