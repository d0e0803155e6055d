import { withoutAccents } from '@marketplace/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RadioRow, type Option } from './choices';
import { Labelled, type LabelledProps } from './Field';
import { Icon } from './Icon';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 10;
const MOST_SHOWN = 100;

const fold = (text: string) => withoutAccents(text).trim();

interface Choice<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Given, the caller finds the options for what is typed, as from the server. */
  onSearch?: (text: string) => void;
}

/** A sheet of options, with a search field when there are many. */
function OptionPicker<Value extends string>({
  open,
  onClose,
  title,
  options,
  value,
  onChange,
  onSearch,
}: Choice<Value> & { open: boolean; onClose: () => void; title: string }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchable = onSearch !== undefined || options.length > SEARCH_FROM;
  const matches = ({ label, description = '', keywords = '' }: Option) =>
    fold(`${label} ${description} ${keywords}`).includes(fold(text));
  const shown = (onSearch ? options : options.filter(matches)).slice(0, MOST_SHOWN);

  function search(typed: string) {
    setText(typed);
    onSearch?.(typed);
  }

  function close() {
    search('');
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={title}
      tall={searchable}
      top={
        searchable && <SearchBox label={t('common.search')} value={text} onChangeText={search} />
      }
    >
      <View role="radiogroup" aria-label={title} className="gap-2">
        {shown.map((option) => (
          <RadioRow
            key={option.value}
            {...option}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              close();
            }}
          />
        ))}
      </View>
      {shown.length === 0 && (
        <Text tone="muted" className="text-center">
          {t('common.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}

interface SelectProps<Value extends string> extends Choice<Value>, LabelledProps {
  placeholder?: string;
  /** The chosen option's label, where `options` may no longer hold it. */
  valueLabel?: string;
  disabled?: boolean;
}

/** A field that opens an `OptionPicker`. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { label, options, value, error, disabled } = props;
  const chosen = props.valueLabel ?? options.find((option) => option.value === value)?.label;
  const shown = chosen ?? props.placeholder ?? t('common.choose');
  return (
    <Labelled {...props}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        className={`min-h-[50px] flex-row items-center gap-2 rounded-card border px-3.5 py-2 active:bg-fill ${error ? 'border-brand' : 'border-line-strong'} ${disabled ? 'bg-fill' : 'bg-surface'}`}
      >
        <Text tone={chosen ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Pressable>
      <OptionPicker {...props} title={label} open={open} onClose={() => setOpen(false)} />
    </Labelled>
  );
}
