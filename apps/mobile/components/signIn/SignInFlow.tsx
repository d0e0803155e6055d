import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { DemoAccounts } from '@/components/sandbox/DemoAccounts';
import { GradientHeader, IconButton, Image, Text } from '@/components/ui';
import { useSandbox } from '@/hooks/useSandbox';
import { Agreement } from './Agreement';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInFlowProps {
  onClose?: () => void;
  /** The address whose session has expired. */
  expiredEmail?: string;
}

/** Signs in by emailed code. Whoever shows it sees the session change, and takes it away. */
export function SignInFlow({ onClose, expiredEmail }: SignInFlowProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const sandbox = useSandbox();
  const [sent, setSent] = useState(false);

  return (
    <ScrollView className="flex-1 bg-surface" keyboardShouldPersistTaps="handled">
      <GradientHeader square className="items-center gap-1 pb-11 pt-6">
        <Image alt="" source={mark} contentFit="contain" className="h-16 w-16" />
        <Text variant="title" tone="inverse" lang="vi">
          Chợ Việt
        </Text>
        <View className="absolute left-1 top-1">
          {sent && (
            <IconButton
              icon="chevron-back"
              tone="inverse"
              label={t('common.back')}
              onPress={() => setSent(false)}
            />
          )}
          {!sent && onClose && (
            <IconButton icon="close" tone="inverse" label={t('common.close')} onPress={onClose} />
          )}
        </View>
      </GradientHeader>
      <View
        className="-mt-6 rounded-t-header bg-surface px-6 pt-6"
        style={{ paddingBottom: bottom + 24 }}
      >
        <View className="w-full max-w-md gap-4 self-center">
          {sent ? (
            <CodeStep email={email} />
          ) : (
            <>
              <EmailStep
                email={email}
                expired={expiredEmail !== undefined}
                onSent={(address) => {
                  setEmail(address);
                  setSent(true);
                }}
              />
              {expiredEmail === undefined && <Agreement />}
              {sandbox && expiredEmail === undefined && <DemoAccounts />}
            </>
          )}
        </View>
      </View>
    </ScrollView>
  );
}
