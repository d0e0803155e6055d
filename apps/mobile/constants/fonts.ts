import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { languageTraits, type Language } from '@marketplace/contract';
import { FontDisplay } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';
import { scalable } from './scalable';
import { tones } from './theme';

// Without it a browser hides the text until its font arrives.
const display = FontDisplay.SWAP;

export const fontFiles = {
  BeVietnamPro_400Regular: { uri: BeVietnamPro_400Regular, display },
  BeVietnamPro_600SemiBold: { uri: BeVietnamPro_600SemiBold, display },
  BeVietnamPro_700Bold: { uri: BeVietnamPro_700Bold, display },
  // An icon that has to load the font itself is drawn twice.
  ...Ionicons.font,
};

const weights = {
  regular: { family: 'BeVietnamPro_400Regular', fontWeight: '400' },
  semibold: { family: 'BeVietnamPro_600SemiBold', fontWeight: '600' },
  bold: { family: 'BeVietnamPro_700Bold', fontWeight: '700' },
} as const;
export type FontWeight = keyof typeof weights;

// Left to itself, a browser that is not set to Japanese draws kanji in their Chinese forms.
const JAPANESE_FONTS =
  'Roboto, "Helvetica Neue", "Segoe UI", Arial, "Hiragino Sans", "Yu Gothic", "Noto Sans JP", "Noto Sans CJK JP", sans-serif';

export function fontFor(language: Language, weight: FontWeight): TextStyle {
  const { family, fontWeight } = weights[weight];
  if (languageTraits[language].script === 'japanese') {
    return {
      fontWeight,
      fontFamily: Platform.select({ web: JAPANESE_FONTS, ios: 'Hiragino Sans' }),
    };
  }
  return { fontFamily: Platform.select({ web: `${family}, ${JAPANESE_FONTS}`, default: family }) };
}

/** For typed text. Below 16 pixels, Safari on a phone zooms in on the field. */
export const inputFont = (language: Language): TextStyle => ({
  ...fontFor(language, 'regular'),
  fontSize: scalable(16),
  color: tones.ink,
});
