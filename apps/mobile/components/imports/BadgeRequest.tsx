import type { ImportListing } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorText,
  FadeIn,
  Screen,
  StepScreen,
  SubmitButton,
} from '@/components/ui';
import { NEW_PAPERS, usePapersForm } from '@/hooks/imports/usePapersForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { ChooseListings } from './ChooseListings';
import { PapersFields } from './PapersFields';

/** Two steps: the listings, then the papers that cover them. */
export function BadgeRequest({ initial }: { initial: ImportListing[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(initial);
  const [step, setStep] = useState(0);
  const [tried, setTried] = useState(false);
  const form = usePapersForm(chosen);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useLeaveGuard(!form.sent && (isDirty || form.photos.items.length > 0));
  const title = t('common.officialImport');
  const labels = [t('sellers.imports.steps.listings'), t('sellers.imports.steps.papers')];

  if (form.sent) {
    return (
      <Screen title={title} background="surface">
        <EmptyState
          icon="ribbon-outline"
          title={t('sellers.imports.sent')}
          message={t('sellers.imports.sentHint')}
          action={{
            label: t('sellers.imports.toMyListings'),
            onPress: () => navigation.navigate('MyListings'),
          }}
        />
      </Screen>
    );
  }

  if (step === 0) {
    const problem = chosen.length === 0 && 'choose_listings';
    const footer = (
      <>
        <ErrorText error={tried && problem} />
        <Button label={t('common.next')} onPress={() => (problem ? setTried(true) : setStep(1))} />
      </>
    );
    return (
      <StepScreen {...{ title, labels, footer }} current={0} scroll={false}>
        <ChooseListings chosen={chosen} onChange={setChosen} />
      </StepScreen>
    );
  }

  const uploads = form.papersId === NEW_PAPERS ? form.photos.items.map(({ status }) => status) : [];
  const footer = (
    <>
      <ErrorText error={form.cover.error} />
      <SubmitButton
        control={form.control}
        label={t('sellers.imports.submit')}
        loading={isSubmitting || form.cover.isPending || uploads.includes('uploading')}
        disabled={uploads.includes('failed')}
        onPress={form.send}
      />
    </>
  );
  return (
    <StepScreen {...{ title, labels, footer }} current={1} onBack={() => setStep(0)}>
      <FadeIn>
        <PapersFields form={form} />
      </FadeIn>
    </StepScreen>
  );
}
