import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../components/RadioRow';
import { DividedList } from './Card';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        <DividedList>
          {options.map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => {
                sheetProps.onClose();
                onChange(option.value);
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
