import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { RadioGroup } from './choices';

type Props<Value extends string> = ComponentProps<typeof RadioGroup<Value>>;

/** Shows every option until one is chosen, then only that one, so that what follows is in view. */
export function FoldingRadioGroup<Value extends string>({
  options,
  onChange,
  ...group
}: Props<Value>) {
  const { t } = useTranslation();
  const [reopened, setReopened] = useState(false);
  const folded = Boolean(group.value) && !reopened && options.length > 2;
  return (
    <View>
      <RadioGroup
        {...group}
        options={folded ? options.filter(({ value }) => value === group.value) : options}
        onChange={(value) => {
          setReopened(folded);
          onChange(value);
        }}
      />
      {folded && (
        <Button
          variant="ghost"
          size="small"
          className="-mb-2 self-end"
          label={t('sellers.chooseAnother')}
          onPress={() => setReopened(true)}
        />
      )}
    </View>
  );
}
