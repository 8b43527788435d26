import type { ReactElement } from 'react';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  clearLabel: string;
}

export function SearchField({ clearLabel, ...fieldProps }: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;

  return (
    <TextField
      icon={Search}
      isLabelHidden
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={clearLabel}
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
