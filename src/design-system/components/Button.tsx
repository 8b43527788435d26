import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native';
import { Icon, type IconComponent } from '../icons/Icon';
import { GradientFill } from '../surfaces/GradientFill';
import { getColor } from '../theme/themes';
import { RADIUS, SIZES, SPACING } from '../tokens';
import { Column } from './Flex';
import { Note } from './Note';
import { WrappingText } from './Text';
import { Touchable } from './Touchable';

const textOnly = css`
  min-height: ${SIZES.touchTarget}px;
`;

const outlined = css`
  border: 1px solid ${getColor('controlBorder')};
`;

const errorFilled = css`
  background-color: ${getColor('error')};
`;

const neutralFilled = css`
  background-color: ${getColor('neutralSoft')};
`;

const APPEARANCES = {
  primary: { color: 'onAccent', textVariant: 'button', surface: undefined },
  outline: { color: 'text', textVariant: 'button', surface: outlined },
  destructive: { color: 'onAccent', textVariant: 'button', surface: errorFilled },
  text: { color: 'accent', textVariant: 'rowTitle', surface: textOnly },
  danger: { color: 'error', textVariant: 'rowTitle', surface: textOnly },
  inactive: { color: 'neutral', textVariant: 'button', surface: neutralFilled },
} as const;

type Appearance = keyof typeof APPEARANCES;
type ButtonVariant = Exclude<Appearance, 'inactive'>;

const Container = styled(Touchable)<{ $appearance: Appearance }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.sm}px;
  min-height: ${SIZES.button}px;
  padding: ${SPACING.sm}px ${SPACING.xl}px;
  border-radius: ${RADIUS.button}px;
  ${({ $appearance }) => APPEARANCES[$appearance].surface}
`;

/** What a component needs to render a button of its own. */
export interface Action {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconComponent;
  isLoading?: boolean;
  /** Shown above the button while `isDisabled` is true. */
  disabledReason?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
}: ButtonProps): ReactElement {
  const { colors, gradients } = useTheme();
  // A dimmed fill would make the label illegible, and a label may say what is missing.
  const isInactive = isDisabled && (variant === 'primary' || variant === 'destructive');
  const appearance = isInactive ? 'inactive' : variant;
  const { color, textVariant } = APPEARANCES[appearance];

  return (
    <Column gap="sm">
      {isDisabled && disabledReason ? <Note align="center">{disabledReason}</Note> : null}
      <Container
        $appearance={appearance}
        aria-label={label}
        aria-busy={isLoading}
        isDisabled={isDisabled || isLoading}
        isDimmed={isDisabled && !isInactive}
        onPress={() => onPress()}
      >
        {appearance === 'primary' && (
          <GradientFill stops={gradients.accent} radius={RADIUS.button} />
        )}
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} color={color} />}
        <WrappingText variant={textVariant} color={color} align="center">
          {label}
        </WrappingText>
      </Container>
    </Column>
  );
}
