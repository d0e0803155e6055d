import { useTranslation } from 'react-i18next';
import { useStore } from '@/lib/store';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { answer, asked } from './question';

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useStore(asked);
  if (!question) return null;
  return (
    <Dialog open title={question.title} message={question.message} onClose={() => answer(false)}>
      <Button label={question.confirmLabel} onPress={() => answer(true)} className="mt-1" />
      <Button
        variant="neutral"
        label={question.cancelLabel ?? t('common.cancel')}
        onPress={() => answer(false)}
      />
    </Dialog>
  );
}
