import { Pressable, View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { Text } from './Text';

interface TabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

const looks = {
  segmented: {
    bar: 'rounded-panel bg-line/60 p-1',
    on: 'rounded-card bg-surface',
    off: 'rounded-card',
  },
  underlined: {
    bar: 'border-b border-line bg-surface',
    on: 'border-b-2 border-brand',
    off: 'border-b-2 border-transparent',
  },
};

function TabRow<Value extends string>({
  look,
  options,
  value,
  onChange,
  className = '',
}: TabsProps<Value> & { look: keyof typeof looks }) {
  return (
    <View role="tablist" className={`flex-row ${looks[look].bar} ${className}`}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => {
              haptics.tap();
              onChange(option.value);
            }}
            className={`min-h-11 flex-1 justify-center px-1 active:opacity-70 ${looks[look][selected ? 'on' : 'off']}`}
          >
            <Text
              variant="label"
              tone={selected ? 'brand' : 'muted'}
              maxFontSizeMultiplier={1.25}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export const SegmentedTabs = <Value extends string>(props: TabsProps<Value>) => (
  <TabRow look="segmented" {...props} />
);

export const UnderlinedTabs = <Value extends string>(props: TabsProps<Value>) => (
  <TabRow look="underlined" {...props} />
);
