import type { Person } from '@marketplace/contract';
import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow, Panel } from '@/components/ui';
import { usePersonName } from '@/hooks/usePersonName';

/** Whose case it is. It opens them in the look-up, where a seller can be suspended. */
export function PersonRow({ person, subtitle }: { person: Person; subtitle?: string }) {
  const navigation = useNavigation();
  const nameOf = usePersonName();
  return (
    <Panel padded={false}>
      <ListRow
        leading={<Avatar person={person} />}
        title={nameOf(person)}
        subtitle={subtitle}
        onPress={() => navigation.navigate('OperatorLookup', { q: person.id })}
      />
    </Panel>
  );
}
