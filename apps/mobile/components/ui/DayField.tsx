import { readDay } from '@marketplace/contract';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import { FormField } from './form';

interface DayFieldProps<Values extends FieldValues, Checked> {
  control: Control<Values, unknown, Checked>;
  name: Path<Values>;
  label: string;
  example: string;
  onChangeText?: (text: string) => void;
}

/** A date typed in any usual form. It says back what it read, since 3/8 can be meant two ways. */
export function DayField<Values extends FieldValues, Checked>({
  example,
  ...field
}: DayFieldProps<Values, Checked>) {
  const format = useFormat();
  const day = readDay(String(useWatch({ control: field.control, name: field.name })));
  return (
    <FormField
      {...field}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={day ? `✓ ${format.day(day)}` : example}
    />
  );
}
