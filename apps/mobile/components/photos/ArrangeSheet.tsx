import { useTranslation } from 'react-i18next';
import { Button, Sheet, type IconName } from '@/components/ui';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';

interface Props {
  photos: PhotoUploads;
  photoKey: string;
  onClose: () => void;
}

/** Buttons instead of dragging, so that one hand, a keyboard or a screen reader can do it. */
export function ArrangeSheet({ photos, photoKey, onClose }: Props) {
  const { t } = useTranslation();
  const index = photos.items.findIndex(({ key }) => key === photoKey);
  const moves: { to: number; icon: IconName; label: string }[] = [
    { to: 0, icon: 'star-outline', label: t('photos.makeCover') },
    { to: index - 1, icon: 'arrow-back', label: t('photos.moveEarlier') },
    { to: index + 1, icon: 'arrow-forward', label: t('photos.moveLater') },
  ];
  return (
    <Sheet open onClose={onClose} title={t('photos.numbered', { number: index + 1 })}>
      {moves
        .filter(({ to }) => to !== index && photos.items[to])
        .map(({ to, ...button }) => (
          <Button
            key={button.icon}
            {...button}
            variant="neutral"
            onPress={() => {
              photos.move(photoKey, to);
              onClose();
            }}
          />
        ))}
    </Sheet>
  );
}
