import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useErrorText } from '@/hooks/useErrorText';
import { invalidate, isRefusal, type Refusal } from '@/lib/api';

/** Options for a case's actions: back to its queue once decided, and a fresh look if it moved on. */
export function useAfterDecision(
  queue: 'OperatorVerifications' | 'OperatorReports',
  { stay = false } = {},
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  return {
    onSuccess() {
      toast(t('operator.decided'));
      if (!stay) navigation.dispatch(StackActions.popTo(queue));
    },
    onError(error: Refusal) {
      if (!isRefusal(error, 'already_decided', 'content_changed', 'listing_removed')) return;
      // The dialog that would show the refusal closes with the case that it was opened on.
      toast(errorText(error));
      void invalidate();
    },
  };
}
