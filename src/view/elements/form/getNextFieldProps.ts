import type { TextInputProps } from 'react-native';

/** Returns the props of a field whose return key moves on and leaves the keyboard open. */
export function getNextFieldProps(
  focusNextField: () => void,
): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
