import { MAX_STARS } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui';
import { haptics } from '@/lib/haptics';

const scale = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

const Star = ({ lit, size }: { lit: boolean; size: number }) => (
  <Icon name={lit ? 'star' : 'star-outline'} size={size} tone={lit ? 'brand' : 'muted'} />
);

export function Stars({ stars }: { stars: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('messages.review.stars', { number: stars })}
      className="flex-row gap-0.5"
    >
      {scale.map((number) => (
        <Star key={number} lit={number <= stars} size={15} />
      ))}
    </View>
  );
}

export function StarsInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number;
  onChange: (stars: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center">
      {scale.map((number) => (
        <Pressable
          key={number}
          role="radio"
          aria-checked={number === value}
          aria-label={t('messages.review.stars', { number })}
          onPress={() => {
            haptics.tap();
            onChange(number);
          }}
          className="p-2 active:opacity-60"
        >
          <Star lit={number <= value} size={36} />
        </Pressable>
      ))}
    </View>
  );
}
