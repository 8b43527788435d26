import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column, Keypad, Note, PinBoxes, SIZES, Spinner } from '../../design-system';

const PIN_LENGTH = 6;

const Container = styled(Column)`
  flex-grow: 1;
`;

// The height is reserved, so that the keys do not move when a message appears.
const MessageSlot = styled(Column)`
  min-height: ${SIZES.touchTarget}px;
`;

interface PinPadProps {
  /** Called at the last digit. The pad then keeps no copy of the PIN. */
  onComplete: (pin: string) => void;
  isPending?: boolean;
  /** Shown until the next digit. */
  error?: string;
}

export function PinPad({ onComplete, isPending = false, error }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const filledCount = isPending ? PIN_LENGTH : digits.length;
  const visibleError = filledCount === 0 ? error : undefined;

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    if (pin.length < PIN_LENGTH) {
      setDigits(pin);
      return;
    }
    setDigits('');
    onComplete(pin);
  }

  return (
    <Container justify="space-between">
      <Column>
        <PinBoxes
          length={PIN_LENGTH}
          filledCount={filledCount}
          label={t('pin.progress', { filledCount, length: PIN_LENGTH })}
          hasError={Boolean(visibleError)}
        />
        <MessageSlot justify="center">
          {isPending && <Spinner label={t('common.loading')} />}
          {visibleError ? (
            <Note tone="error" align="center">
              {visibleError}
            </Note>
          ) : null}
        </MessageSlot>
      </Column>
      <Keypad
        deleteLabel={t('common.deleteDigit')}
        isDisabled={isPending}
        onDigits={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        onClear={() => setDigits('')}
      />
    </Container>
  );
}
