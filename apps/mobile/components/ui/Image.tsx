import { Image as ExpoImage, type ImageProps } from 'expo-image';
import { cssInterop } from 'nativewind';

cssInterop(ExpoImage, { className: 'style' });

/** expo-image's component, taking `className`. Its web build reads only the label, not `alt`. */
export function Image(props: ImageProps) {
  return <ExpoImage accessibilityLabel={props.alt} {...props} />;
}
