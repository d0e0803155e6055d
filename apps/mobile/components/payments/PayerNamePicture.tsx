import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

function Part({ text, caption, marked }: { text: string; caption: string; marked?: boolean }) {
  const tone = marked ? 'danger' : 'muted';
  return (
    <View className="shrink items-center">
      <View className={`rounded-lg px-2 py-1 ${marked ? 'bg-gold-soft' : 'bg-fill'}`}>
        <Text variant="heading" tone={marked ? 'gold' : 'muted'} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      </View>
      <Icon name="caret-up" size={14} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone} className="text-center">
        {caption}
      </Text>
    </View>
  );
}

/** An ATM's screen, which is in Japanese whoever stands at it. */
export function PayerNamePicture({ referenceCode }: { referenceCode: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'payments.bank' });
  return (
    <View
      accessible
      role="img"
      aria-label={t('picture', { reference: referenceCode })}
      className="gap-2 rounded-card bg-info p-3"
    >
      <Text variant="label" tone="inverse">
        振込依頼人名
      </Text>
      <View className="flex-row gap-1.5 rounded-lg bg-surface p-2.5">
        <Part marked text={referenceCode} caption={t('reference')} />
        <Part text="グエン ラン" caption={t('yourName')} />
      </View>
    </View>
  );
}
