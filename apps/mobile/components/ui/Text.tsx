import type { Language } from '@marketplace/contract';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fontFor, type FontWeight } from '@/constants/fonts';
import { scalable } from '@/constants/scalable';
import { textStyles, tones, type TextVariant, type Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** The language of a user's text, where it may not be the reader's. */
  lang?: Language;
}

const JAPANESE = /[\u3040-\u30ff\u4e00-\u9fff]/;

/** Size, colour and weight are props. `className` is for layout and alignment. */
export function Text({ variant = 'body', tone = 'ink', weight, lang, style, ...props }: TextProps) {
  const reader = useLanguage();
  const japanese = typeof props.children === 'string' && JAPANESE.test(props.children);
  const language = japanese ? 'ja' : (lang ?? reader);
  const usual = textStyles[variant];
  const largestScale = props.maxFontSizeMultiplier ?? usual.largestScale;
  const look = {
    fontSize: scalable(usual.fontSize, largestScale),
    lineHeight: scalable(usual.lineHeight, largestScale),
    color: tones[tone],
  };
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 2 : undefined}
      {...props}
      maxFontSizeMultiplier={largestScale}
      {...(language !== reader && { lang: language, accessibilityLanguage: language })}
      style={[look, fontFor(language, weight ?? usual.weight), style]}
    />
  );
}
