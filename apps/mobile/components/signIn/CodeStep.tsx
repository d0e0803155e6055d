import { accountCalls, emailCode } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CodeField, SandboxCode, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks/useCall';
import { useLanguage } from '@/hooks/useLanguage';
import { haptics } from '@/lib/haptics';
import { startSession } from '@/lib/session/signInOut';

export function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [code, setCode] = useState('');
  const signIn = useAction(accountCalls.signIn, {
    invalidates: [],
    onSuccess: startSession,
    onError: ({ code: refusal }) => {
      haptics.error();
      if (refusal === 'wrong_code') setCode('');
    },
  });
  const resend = useAction(accountCalls.sendCode, {
    invalidates: [],
    onSuccess: () => {
      setCode('');
      signIn.reset();
      toast(t('common.code.resent'));
    },
  });

  function submit(typed: string) {
    if (!signIn.isPending) signIn.mutate({ body: { email, code: typed, language } });
  }

  function type(typed: string) {
    setCode(typed);
    if (emailCode.safeParse(typed).success) submit(typed);
  }

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title" className="text-center">
          {t('account.signIn.codeTitle')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('common.code.sentTo', { email })}
        </Text>
      </View>
      <CodeField
        value={code}
        onChangeText={type}
        onSubmit={() => submit(code)}
        error={resend.error ?? signIn.error?.fields.code ?? signIn.error}
      />
      <SandboxCode email={email} onUse={type} />
      <Button
        needsNetwork
        label={t('common.signIn')}
        loading={signIn.isPending}
        onPress={() => submit(code)}
      />
      <Button
        variant="ghost"
        size="small"
        label={t('common.code.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate({ body: { email, language } })}
      />
    </>
  );
}
