import { Screen } from '@/components/ui';

export default function SandboxScreen() {
  return <Screen title="Sandbox" />;
}
