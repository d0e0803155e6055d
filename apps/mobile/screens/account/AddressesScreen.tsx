import { addressCalls } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AddressCard } from '@/components/addresses/AddressCard';
import { Button, EmptyState, QueryState, Screen } from '@/components/ui';
import { useCall } from '@/hooks/useCall';

export default function AddressesScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'addresses' });
  const navigation = useNavigation();
  const query = useCall(addressCalls.list, {}, { keepOffline: true });
  return (
    <Screen
      title={t('title')}
      footer={
        <Button icon="add" label={t('add')} onPress={() => navigation.navigate('AddressForm')} />
      }
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="location-outline" title={t('empty')} message={t('emptyHint')} />
          ) : (
            items.map((address) => <AddressCard key={address.id} address={address} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
