import { Screen } from '@/components/ui';

export default function FavouritesScreen() {
  return <Screen title="Favourites" />;
}
