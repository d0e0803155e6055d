import { addressLines, type AddressSnapshot } from '@marketplace/contract';
import { View } from 'react-native';
import { Text } from '@/components/ui';

export function AddressText({ address }: { address: AddressSnapshot }) {
  return (
    <View className="shrink grow">
      <Text selectable weight="semibold">
        {address.name}
      </Text>
      {[...addressLines(address), address.phone].map((line, index) => (
        <Text key={index} selectable variant="small" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
}
