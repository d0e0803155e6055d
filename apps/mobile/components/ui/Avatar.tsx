import type { Person } from '@marketplace/contract';
import { View } from 'react-native';
import { thumbnailUrl } from '@/lib/api';
import { RoundIcon } from './Icon';
import { Image } from './Image';
import { Text } from './Text';

interface AvatarProps {
  person: Pick<Person, 'displayName' | 'avatarUrl'> & { deleted?: boolean };
  size?: number;
}

export function Avatar({ person, size = 40 }: AvatarProps) {
  if (person.deleted) return <RoundIcon name="person-outline" size={size} />;
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-brand-soft"
      style={box}
    >
      {person.avatarUrl ? (
        <Image alt="" source={thumbnailUrl(person.avatarUrl)} style={box} />
      ) : (
        <Text
          weight="bold"
          tone="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {[...person.displayName][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}
