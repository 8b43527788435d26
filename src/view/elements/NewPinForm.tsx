import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CoinMark,
  Column,
  PageTitle,
  useAndroidBackButton,
  useIsCompactHeight,
} from '../../design-system';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../shared/i18n/getErrorMessage';
import { PinPad } from './PinPad';

interface NewPinFormProps {
  /** The title of the first entry. */
  title: string;
  savePin: AsyncAction<[pin: string]>;
}

/** Asks for a new PIN twice, and runs `savePin` when both entries match. */
export function NewPinForm({ title, savePin }: NewPinFormProps): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const step = firstEntry === null ? 'create' : 'confirm';
  const saveError = savePin.error ? getErrorMessage(savePin.error, t) : undefined;
  useAndroidBackButton(() => setFirstEntry(null), step === 'confirm');

  function handleEntry(pin: string): void {
    savePin.clearError();
    setIsMismatch(firstEntry !== null && pin !== firstEntry);
    setFirstEntry(firstEntry === null ? pin : null);
    if (pin === firstEntry) {
      savePin.run(pin);
    }
  }

  return (
    <>
      {!isCompactHeight && (
        <Column align="center" paddingY="sm">
          <CoinMark size={64} />
        </Column>
      )}
      <PageTitle
        title={step === 'create' ? title : t('pin.confirm.title')}
        description={t(`pin.${step}.description`)}
        align="center"
      />
      <PinPad
        onComplete={handleEntry}
        isPending={savePin.isPending}
        error={isMismatch ? t('pin.mismatch') : saveError}
      />
    </>
  );
}
