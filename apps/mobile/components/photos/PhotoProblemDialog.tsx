import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/components/ui';
import { openSettings } from '@/lib/photos/openSettings';

export type PhotoProblem = 'cameraDenied' | 'bothDenied' | 'unreadable';

interface Props {
  problem: PhotoProblem;
  onLibrary: () => void;
  onClose: () => void;
}

export function PhotoProblemDialog({ problem, onLibrary, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      open
      onClose={onClose}
      title={t(`photos.${problem}.title`)}
      message={t(`photos.${problem}.message`)}
    >
      {problem !== 'bothDenied' && <Button label={t('photos.library')} onPress={onLibrary} />}
      {problem !== 'unreadable' && openSettings && (
        <Button
          variant={problem === 'bothDenied' ? 'primary' : 'secondary'}
          label={t('photos.openSettings')}
          onPress={() => openSettings?.().then(onClose)}
        />
      )}
      <Button variant="neutral" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
