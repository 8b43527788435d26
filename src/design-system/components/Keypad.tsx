import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Delete from 'lucide-react-native/icons/delete';
import { useTheme } from 'styled-components/native';
import { useIsCompactHeight } from '../behavior/useIsCompactHeight';
import { Icon } from '../icons/Icon';
import { RADIUS, SIZES } from '../tokens';
import { Column, Row } from './Flex';
import { Text } from './Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const REGULAR_KEY_HEIGHT = 62;
const KEY_STYLE: ViewStyle = {
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.input,
};

function Key(pressableProps: PressableProps): ReactElement {
  const { colors } = useTheme();
  const minHeight = useIsCompactHeight() ? SIZES.touchTarget : REGULAR_KEY_HEIGHT;

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        KEY_STYLE,
        { minHeight },
        pressed && { backgroundColor: colors.divider },
      ]}
      {...pressableProps}
    />
  );
}

interface KeypadProps {
  /** Receives one digit, or `00`. */
  onDigits: (digits: string) => void;
  onDelete: () => void;
  /** Called on a long press of the delete key. */
  onClear?: () => void;
  deleteLabel: string;
  hasDoubleZero?: boolean;
  isDisabled?: boolean;
}

export function Keypad({
  onDigits,
  onDelete,
  onClear,
  deleteLabel,
  hasDoubleZero = false,
  isDisabled = false,
}: KeypadProps): ReactElement {
  const color = isDisabled ? 'controlBorder' : 'text';

  function renderDigitKey(digits: string): ReactElement {
    return (
      <Key key={digits} disabled={isDisabled} onPress={() => onDigits(digits)}>
        <Text variant="key" color={color} selectable={false}>
          {digits}
        </Text>
      </Key>
    );
  }

  return (
    <Column>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits.join('')}>{digits.map(renderDigitKey)}</Row>
      ))}
      <Row>
        {hasDoubleZero ? renderDigitKey('00') : <Column flex />}
        {renderDigitKey('0')}
        <Key
          aria-label={deleteLabel}
          disabled={isDisabled}
          onPress={onDelete}
          onLongPress={onClear}
        >
          <Icon icon={Delete} size={26} color={color} />
        </Key>
      </Row>
    </Column>
  );
}
