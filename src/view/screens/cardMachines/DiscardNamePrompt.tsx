import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardPrompt } from '../../elements/DiscardPrompt';

export function DiscardNamePrompt({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <DiscardPrompt
      isEnabled={isEnabled}
      title={t('cardMachine.name.discardTitle')}
      message={t('cardMachine.name.discardMessage')}
      confirmLabel={t('charge.card.discard.confirm')}
      cancelLabel={t('charge.card.discard.cancel')}
    />
  );
}
