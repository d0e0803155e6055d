import { startTransition, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import type { QuickInputProps } from './QuickInput';

/** The browser keeps the text, and React draws for each key once it is painted. */
export function QuickInput({ value = '', onChangeText, ref, ...props }: QuickInputProps) {
  const field = useRef<TextInput & HTMLInputElement>(null);
  const [firstValue] = useState(value);
  const typed = useRef(0);
  const [heard, setHeard] = useState(0);

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => field.current, []);

  useLayoutEffect(() => {
    // A value that has yet to hear of the last key would erase it.
    if (heard === typed.current && field.current && field.current.value !== value)
      field.current.value = value;
  }, [value, heard]);

  function hear(text: string) {
    typed.current += 1;
    startTransition(() => {
      setHeard(typed.current);
      onChangeText?.(text);
    });
  }

  return <TextInput {...props} ref={field} defaultValue={firstValue} onChangeText={hear} />;
}
