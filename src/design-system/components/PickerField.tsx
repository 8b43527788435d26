import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '../icons/Icon';
import { getColor } from '../theme/themes';
import { FONTS, RADIUS, SIZES, SPACING } from '../tokens';
import { Column } from './Flex';
import { Note } from './Note';
import { Text, WrappingText } from './Text';
import { Touchable } from './Touchable';

const OPTION_FONT = { fontFamily: FONTS.regular, fontSize: 16 };
const DROPDOWN_LAYOUT = { minHeight: SIZES.input, marginHorizontal: SPACING.md, borderWidth: 0 };

const Box = styled.View<{ $hasError: boolean }>`
  border: 1px solid ${({ $hasError }) => getColor($hasError ? 'error' : 'controlBorder')};
  border-radius: ${RADIUS.input}px;
  background-color: ${getColor('inputFill')};
  overflow: hidden;
`;

const WheelToggle = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${SPACING.sm}px;
  min-height: ${SIZES.input}px;
  padding: 0 ${SPACING.lg}px;
`;

interface PickerProps<Value extends string> {
  label: string;
  /** Must include `value`: a native picker always has a selected row. */
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function DropdownPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PickerProps<Value>): ReactElement {
  const { colors } = useTheme();
  const optionStyle = { ...OPTION_FONT, color: colors.text, backgroundColor: colors.inputFill };
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      dropdownIconColor={colors.textSecondary}
      style={[DROPDOWN_LAYOUT, optionStyle]}
    >
      {options.map(option => (
        <Picker.Item key={option.value} {...option} style={optionStyle} />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a wheel of 216 points, so it stays collapsed behind its current value. */
function WheelPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PickerProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <WheelToggle
        aria-label={label}
        aria-valuetext={selectedLabel}
        aria-expanded={isExpanded}
        onPress={toggleWheel}
      >
        <WrappingText variant="bodyLarge" numberOfLines={1}>
          {selectedLabel}
        </WrappingText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </WheelToggle>
      {isExpanded && (
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          itemStyle={[OPTION_FONT, { color: colors.text }]}
        >
          {options.map(option => (
            <Picker.Item key={option.value} {...option} color={colors.text} />
          ))}
        </Picker>
      )}
    </>
  );
}

/** The platform's picker, in the frame of a `TextField`. */
export function PickerField<Value extends string>({
  error,
  ...pickerProps
}: PickerProps<Value> & { error?: string }): ReactElement {
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;
  return (
    <Column gap="sm">
      <Text variant="label">{pickerProps.label}</Text>
      <Box $hasError={Boolean(error)}>
        <PlatformPicker {...pickerProps} />
      </Box>
      {error ? (
        <Note tone="error" icon={CircleAlert}>
          {error}
        </Note>
      ) : null}
    </Column>
  );
}
