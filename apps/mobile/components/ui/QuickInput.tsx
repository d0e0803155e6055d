import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface QuickInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/**
 * A text field that shows a key before anything else is drawn for it, as a phone's own does. State
 * that `onChangeText` sets may lag a moment, so Enter must take the text from its event or a form.
 */
export const QuickInput = (props: QuickInputProps) => <TextInput {...props} />;
