import { accountCalls } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField, SubmitButton, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { api } from '@/lib/api';

interface EmailStepProps {
  email: string;
  expired: boolean;
  onSent: (email: string) => void;
}

export function EmailStep({ email, expired, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, submit } = useSchemaForm(accountCalls.sendCode.body, { email });

  const sendCode = submit(async (values) => {
    await api(accountCalls.sendCode, { body: { ...values, language } });
    onSent(values.email);
  });

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title" className="text-center">
          {t(expired ? 'account.signIn.expiredTitle' : 'account.signIn.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t(expired ? 'account.signIn.expiredLead' : 'account.signIn.lead')}
        </Text>
      </View>
      <FormField
        control={control}
        name="email"
        variant="filled"
        label={t('account.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <SubmitButton control={control} label={t('account.signIn.sendCode')} onPress={sendCode} />
    </>
  );
}
