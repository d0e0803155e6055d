import { View } from 'react-native';

const shapes = {
  // An ID-1 card is 85.6 by 54 mm.
  card: { width: '86%', aspectRatio: 85.6 / 54, borderRadius: 16 },
  face: { width: '64%', aspectRatio: 3 / 4, borderRadius: 999 },
} as const;

/** An outline over the camera, showing where the card or face belongs. */
export function FramingGuide({ shape }: { shape: keyof typeof shapes }) {
  return (
    <View aria-hidden className="pointer-events-none flex-1 items-center justify-center">
      <View className="max-w-md border-[3px] border-dashed border-white" style={shapes[shape]} />
    </View>
  );
}
