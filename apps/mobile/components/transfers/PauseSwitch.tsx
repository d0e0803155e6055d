import { payoutCalls, type OutgoingPause } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Dialog,
  ErrorText,
  FormField,
  Notice,
  SubmitButton,
  useConfirm,
} from '@/components/ui';
import { useAction } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export function PausedNotice({ pause }: { pause: OutgoingPause }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const resume = useAction(payoutCalls.resume);

  async function askToResume() {
    const title = t('payouts.pause.resume');
    if (await confirm({ title, message: t('payouts.pause.resumeWarning'), confirmLabel: title })) {
      resume.mutate({});
    }
  }

  return (
    <Notice
      tone="warning"
      title={t('payouts.pause.paused', { time: format.dayAndTime(pause.since) })}
      message={pause.reason}
    >
      <Button
        needsNetwork
        size="small"
        variant="neutral"
        className="mt-1 self-start"
        label={t('payouts.pause.resume')}
        loading={resume.isPending}
        onPress={askToResume}
      />
      <ErrorText error={resume.error} />
    </Notice>
  );
}

export function PauseButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const pause = useAction(payoutCalls.pause, { onSuccess: close });
  const { control, submit } = useSchemaForm(payoutCalls.pause.body, { reason: '' });
  return (
    <>
      <Button
        variant="ghost"
        size="small"
        icon="pause-circle-outline"
        label={t('payouts.pause.pause')}
        onPress={() => setOpen(true)}
      />
      <Dialog
        open={open}
        onClose={close}
        title={t('payouts.pause.pause')}
        message={t('payouts.pause.explanation')}
      >
        <FormField control={control} name="reason" label={t('common.reason')} />
        <SubmitButton
          control={control}
          label={t('common.confirm')}
          onPress={submit((body) => pause.mutateAsync({ body }))}
        />
        <Button variant="neutral" label={t('common.cancel')} onPress={close} />
      </Dialog>
    </>
  );
}
