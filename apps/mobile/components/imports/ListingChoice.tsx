import { explanationText, type ImportListing } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, StatusChip, Text, Thumbnail } from '@/components/ui';
import { useReasonText } from '@/hooks/reasons/useReasonText';

const tones = {
  none: 'muted',
  needs_papers: 'info',
  pending: 'warning',
  approved: 'gold',
  rejected: 'danger',
} as const;

interface ListingChoiceProps {
  listing: ImportListing;
  chosen: boolean;
  onToggle: () => void;
}

export function ListingChoice({ listing, chosen, onToggle }: ListingChoiceProps) {
  const { t } = useTranslation();
  const reasonText = useReasonText();
  const { importStatus } = listing;
  const badged = importStatus === 'approved';
  const reason = explanationText({ reason: listing.rejectReason, note: listing.rejectNote });
  return (
    <Pressable
      role="checkbox"
      aria-checked={chosen}
      disabled={badged}
      onPress={onToggle}
      className={`flex-row items-center gap-3 rounded-card border p-3 active:opacity-70 ${chosen ? 'border-brand bg-brand-soft' : 'border-line bg-surface'}`}
    >
      <Thumbnail url={listing.coverUrl} size={56} />
      <View className="flex-1 gap-1">
        <Text numberOfLines={2}>{listing.title}</Text>
        <StatusChip
          tone={tones[importStatus]}
          label={t(`sellers.imports.statuses.${importStatus}`)}
        />
        {reason ? (
          <Text variant="small" tone="danger">
            {reasonText(reason)}
          </Text>
        ) : null}
      </View>
      {!badged && (
        <Icon
          name={chosen ? 'checkbox' : 'square-outline'}
          size={24}
          tone={chosen ? 'brand' : 'muted'}
        />
      )}
    </Pressable>
  );
}
