import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReadingStart } from '@/hooks/useScreenReader';
import { Icon } from './Icon';
import { Text } from './Text';

const Line = ({ drawn, done }: { drawn: boolean; done: boolean }) => (
  <View className={`h-0.5 flex-1 ${!drawn ? 'bg-transparent' : done ? 'bg-brand' : 'bg-line'}`} />
);

/** Numbered circles joined by lines. `current` counts from 0. */
export function Steps({ labels, current }: { labels: string[]; current: number }) {
  const { t } = useTranslation();
  const position = t('common.stepOf', { step: current + 1, total: labels.length });
  const start = useReadingStart<View>(current > 0 && position);
  return (
    <View
      ref={start}
      tabIndex={-1}
      accessible
      role="img"
      aria-label={`${position}: ${labels[current]}`}
      className="flex-row web:outline-none"
    >
      {labels.map((label, index) => {
        const done = index < current;
        const tone = index === current ? 'brand' : 'muted';
        const ring = index <= current ? 'border-brand' : 'border-line';
        return (
          <View key={label} className="flex-1 items-center gap-1">
            <View className="w-full flex-row items-center gap-1">
              <Line drawn={index > 0} done={index <= current} />
              <View
                className={`h-8 w-8 items-center justify-center rounded-full border-2 ${ring} ${done ? 'bg-brand' : 'bg-surface'}`}
              >
                {done ? (
                  <Icon name="checkmark" size={18} tone="inverse" />
                ) : (
                  <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
                    {index + 1}
                  </Text>
                )}
              </View>
              <Line drawn={index < labels.length - 1} done={done} />
            </View>
            <Text
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={1.2}
              className="px-1 text-center"
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
