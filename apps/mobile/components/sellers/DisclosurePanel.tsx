import { disclosure as disclosureShape, type Disclosure } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel, Text } from '@/components/ui';

export function DisclosurePanel({ disclosure }: { disclosure: Disclosure | null }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('sellers.disclosure.title')}>
      {disclosure ? (
        disclosureShape.keyof().options.map((field) => (
          <View key={field}>
            <Text variant="small" tone="muted">
              {t(`sellers.disclosure.${field}`)}
            </Text>
            <Text selectable>{disclosure[field]}</Text>
          </View>
        ))
      ) : (
        <Text tone="muted">{t('sellers.disclosure.missing')}</Text>
      )}
    </Panel>
  );
}
