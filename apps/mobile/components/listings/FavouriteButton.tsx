import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui';
import { useFavourite } from '@/hooks/listings/useFavourite';

interface FavouriteButtonProps {
  listingId: string;
  /** Tells hearts apart for a screen reader, where a screen has several. */
  title?: string;
  /** `small` sits on a photo; `large` stands beside a wide button. */
  size?: 'small' | 'large';
}

export function FavouriteButton({ listingId, title, size = 'large' }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const { isFavourite, toggle } = useFavourite(listingId);
  const small = size === 'small';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isFavourite}
      aria-label={title ? t('browse.favourites.named', { title }) : t('browse.favourites.one')}
      onPress={toggle}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <View
        className={`items-center justify-center ${small ? 'h-8 w-8 rounded-full bg-surface/90' : 'h-[52px] w-[52px] rounded-panel border border-line-strong bg-surface'}`}
      >
        <Icon
          name={isFavourite ? 'heart' : 'heart-outline'}
          size={small ? 18 : 24}
          tone={isFavourite ? 'brand' : 'ink'}
        />
      </View>
    </Pressable>
  );
}
