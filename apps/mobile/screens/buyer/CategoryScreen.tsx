import type { Category } from '@marketplace/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/ui';

export default function CategoryScreen(_props: StaticScreenProps<{ category: Category }>) {
  return <Screen title="Category" />;
}
