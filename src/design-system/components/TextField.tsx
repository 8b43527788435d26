import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import styled, { useTheme } from 'styled-components/native';
import { Icon, type IconComponent } from '../icons/Icon';
import { getColor } from '../theme/themes';
import { FONTS, MAX_FONT_SCALE, RADIUS, SIZES, SPACING, type ColorRole } from '../tokens';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Note } from './Note';
import { Text } from './Text';

const Box = styled(Row)<{ $borderColor: ColorRole; $borderWidth: number }>`
  min-height: ${SIZES.input}px;
  padding-vertical: ${({ $borderWidth }) => SPACING.xxs - $borderWidth}px;
  padding-left: ${({ $borderWidth }) => SPACING.lg - $borderWidth}px;
  padding-right: ${({ $borderWidth }) => SPACING.xs - $borderWidth}px;
  border-width: ${({ $borderWidth }) => $borderWidth}px;
  border-color: ${({ $borderColor, theme }) => theme.colors[$borderColor]};
  border-radius: ${RADIUS.input}px;
  background-color: ${getColor('inputFill')};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${SIZES.touchTarget}px;
  padding: ${SPACING.md}px ${SPACING.sm}px ${SPACING.md}px 0;
  font-family: ${FONTS.regular};
  font-size: 16px;
  color: ${getColor('text')};
`;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  /** Receives the text as displayed, with the mask applied. */
  onChangeText: (text: string) => void;
  icon?: IconComponent;
  error?: string;
  hint?: string;
  mask?: Mask;
  trailing?: ReactNode;
  /** Hides the text and adds a button that reveals it. */
  secureToggle?: { showLabel: string; hideLabel: string };
}

export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChangeText,
  icon,
  error,
  hint,
  mask,
  trailing,
  secureToggle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'controlBorder';

  return (
    <Column gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Box
        gap="sm"
        $borderColor={error ? 'error' : validBorderColor}
        $borderWidth={isFocused ? 2 : 1}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={formatWithMask({ text: value, mask }).masked}
          onChangeText={text => onChangeText(formatWithMask({ text, mask }).masked)}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          secureTextEntry={secureToggle && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          {...inputProps}
        />
        {trailing}
        {secureToggle && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? secureToggle.hideLabel : secureToggle.showLabel}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Box>
      {error ? (
        <Note tone="error" icon={CircleAlert}>
          {error}
        </Note>
      ) : null}
      {hint && !error ? <Note>{hint}</Note> : null}
    </Column>
  );
}
