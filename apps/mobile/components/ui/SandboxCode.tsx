import { sandboxCalls, SECOND } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { useCall } from '@/hooks/useCall';
import { useSandbox } from '@/hooks/useSandbox';
import { Button } from './Button';
import { Notice } from './surfaces';

/** The sandbox sends no real mail, so it offers the code from its own mailbox. */
export function SandboxCode({ email, onUse }: { email: string; onUse: (code: string) => void }) {
  const { t } = useTranslation();
  const sandbox = useSandbox();
  const mail = useCall(
    sandboxCalls.mail,
    { query: { to: email } },
    { enabled: sandbox, refetchInterval: SECOND, gcTime: 0 },
  );
  const code = mail.data?.items.map(({ text }) => /^\d{6}$/m.exec(text)?.[0]).find(Boolean);
  if (!sandbox) return null;
  return (
    <Notice tone="warning" icon="flask-outline" message={t('common.code.sandbox')}>
      {code ? (
        <Button
          variant="neutral"
          size="small"
          label={t('common.code.use', { code })}
          onPress={() => onUse(code)}
        />
      ) : null}
    </Notice>
  );
}
