import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionLabel, Sheet } from '../../../design-system';
import type { Lookup } from '../../../hooks/outgoing/useLookup';
import { toPixDraft, useStartPix } from '../../../hooks/pix/usePixLookup';
import type { PixLookup } from '../../../services/api/schema.generated';
import { formatPixKey } from '../../../shared/formatting/identifiers';
import { RecipientRow } from '../../elements/RecipientRow';

interface PixRecipientSheetProps {
  pixLookup: Lookup<string, PixLookup[]>;
}

/** Opens when eleven digits are registered both as a CPF and as a mobile number. */
export function PixRecipientSheet({ pixLookup }: PixRecipientSheetProps): ReactElement {
  const { t } = useTranslation();
  const startPix = useStartPix();
  const lookups = pixLookup.result ?? [];

  function selectRecipient(lookup: PixLookup): void {
    pixLookup.reset();
    startPix(lookup);
  }

  return (
    <Sheet
      isOpen={lookups.length > 1}
      onClose={pixLookup.reset}
      title={t('pix.chooseTitle')}
      subtitle={t('pix.chooseMessage')}
      closeLabel={t('common.close')}
    >
      {lookups.map(lookup => (
        <Column key={lookup.lookupId}>
          <SectionLabel
            label={`${t(`pix.keyTypes.${lookup.pixKey.type}`)} ${formatPixKey(lookup.pixKey)}`}
          />
          <RecipientRow
            recipient={toPixDraft(lookup).recipient}
            onPress={() => selectRecipient(lookup)}
          />
        </Column>
      ))}
    </Sheet>
  );
}
