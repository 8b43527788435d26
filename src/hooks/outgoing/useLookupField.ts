import { useState } from 'react';
import type { TextFieldProps } from '../../design-system';
import type { Lookup } from './useLookup';

interface LookupField {
  inputProps: Omit<TextFieldProps, 'label'>;
  submitValue(): void;
  /** Replaces the value with `text` and looks it up. */
  submitText(text: string): void;
}

/** Binds one text field to a lookup. The server validates the text, and its error shows inline. */
export function useLookupField(lookup: Lookup<string, unknown>, emptyMessage: string): LookupField {
  const [value, setValue] = useState('');
  const [isMissing, setIsMissing] = useState(false);

  function changeText(text: string): void {
    setValue(text);
    setIsMissing(false);
    lookup.reset();
  }

  function submitText(text: string): void {
    changeText(text);
    if (text.trim() === '') {
      setIsMissing(true);
    } else {
      lookup.run(text.trim());
    }
  }

  const submitValue = (): void => submitText(value);

  return {
    inputProps: {
      value,
      error: isMissing ? emptyMessage : lookup.errorMessage,
      onChangeText: changeText,
      onSubmitEditing: submitValue,
      autoComplete: 'off',
      autoCorrect: false,
      returnKeyType: 'search',
    },
    submitValue,
    submitText,
  };
}
