import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../design-system';
import { useIsOffline } from '../../hooks/useIsOffline';

/** The button of a money action: while offline it is disabled, and says why. */
export function OnlineButton(buttonProps: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) {
    return <Button {...buttonProps} isDisabled disabledReason={t('common.offlineReason')} />;
  }
  return <Button {...buttonProps} />;
}
