import type { Listing } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { OfficialImportChip } from '@/components/listings/OfficialImportChip';
import { DetailRow, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

export function ImportBadge({ check }: { check?: Listing['importCheck'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center self-start active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center gap-2">
          <OfficialImportChip />
          <Text variant="small" tone="muted" className="underline">
            {t('sell.page.badge.whatItMeans')}
          </Text>
        </View>
      </Pressable>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('common.officialImport')}>
        <Text>{t('sell.page.badge.meaning')}</Text>
        {check && (
          <>
            <DetailRow label={t('sell.page.badge.importer')} value={check.importerName} />
            <DetailRow label={t('sell.page.badge.checkedOn')} value={format.day(check.checkedAt)} />
          </>
        )}
      </Sheet>
    </>
  );
}
