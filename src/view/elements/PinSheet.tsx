import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Illustration, Sheet, Text, TextLink } from '../../design-system';
import { usePinLock } from '../../hooks/pin/usePinLock';
import type { PinPrompt } from '../../hooks/pin/usePinPrompt';
import { formatCountdown } from '../../shared/formatting/dates';
import { getErrorMessage } from '../../shared/i18n/getErrorMessage';
import { PinPad } from './PinPad';

function LockCountdown({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="md">
      <Illustration name="locked" />
      <Column align="center">
        <Text color="textSecondary">{t('pin.locked.retryIn')}</Text>
        <Text role="timer" variant="amount">
          {formatCountdown(remainingSeconds)}
        </Text>
      </Column>
    </Column>
  );
}

interface PinSheetProps {
  prompt: PinPrompt;
  /** What the PIN authorizes, such as "R$480.00 to Carla Tavares". */
  subtitle: string;
  onSubmit: (pin: string) => void;
}

export function PinSheet({ prompt, subtitle, onSubmit }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked, remainingSeconds } = usePinLock();
  const { pinError, clearError } = prompt;

  // The countdown replaces the error, which would be out of date when the lock ends.
  useEffect(() => {
    if (isLocked && pinError) {
      clearError();
    }
  }, [isLocked, pinError, clearError]);

  function openRecovery(): void {
    prompt.close();
    navigation.navigate('ForgotCredentials');
  }

  return (
    <Sheet
      isOpen={prompt.isOpen}
      onClose={prompt.close}
      title={isLocked ? t('pin.locked.title') : t('pin.enterTitle')}
      subtitle={isLocked ? t('pin.locked.message') : subtitle}
      closeLabel={t('common.close')}
      isLocked={prompt.isPending}
      isCentered
    >
      {isLocked ? (
        <>
          <LockCountdown remainingSeconds={remainingSeconds} />
          <Button label={t('pin.locked.dismiss')} variant="outline" onPress={prompt.close} />
        </>
      ) : (
        <PinPad
          onComplete={onSubmit}
          isPending={prompt.isPending}
          error={pinError ? getErrorMessage(pinError, t) : undefined}
        />
      )}
      <Column align="center" paddingY="xs">
        <TextLink label={t('pin.forgot')} isDisabled={prompt.isPending} onPress={openRecovery} />
      </Column>
    </Sheet>
  );
}
