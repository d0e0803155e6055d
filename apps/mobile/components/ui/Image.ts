import { Image } from 'expo-image';
import { cssInterop } from 'nativewind';

cssInterop(Image, { className: 'style' });

/** expo-image's component, taking `className`. */
export { Image };
