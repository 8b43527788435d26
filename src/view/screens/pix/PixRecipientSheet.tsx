import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SectionLabel, Sheet } from '../../../design-system';
import { toPixDraft } from '../../../hooks/pix/usePixLookup';
import type { PixLookup } from '../../../services/api/schema.generated';
import { formatPixKey } from '../../../shared/formatting/identifiers';
import { RecipientRow } from '../../elements/RecipientRow';

interface PixRecipientSheetProps {
  lookups: PixLookup[];
  onSelect: (lookup: PixLookup) => void;
  onClose: () => void;
}

/** Opens when eleven digits are registered both as a CPF and as a mobile number. */
export function PixRecipientSheet({
  lookups,
  onSelect,
  onClose,
}: PixRecipientSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={lookups.length > 1}
      onClose={onClose}
      title={t('pix.chooseTitle')}
      subtitle={t('pix.chooseMessage')}
      closeLabel={t('common.close')}
    >
      {lookups.map(lookup => (
        <Column key={lookup.lookupId}>
          <SectionLabel
            label={`${t(`pix.keyTypes.${lookup.pixKey.type}`)} ${formatPixKey(lookup.pixKey)}`}
          />
          <RecipientRow recipient={toPixDraft(lookup).recipient} onPress={() => onSelect(lookup)} />
        </Column>
      ))}
    </Sheet>
  );
}
