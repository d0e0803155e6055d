import { Screen } from '@/components/ui';

export default function SearchScreen() {
  return <Screen title="Search" />;
}
