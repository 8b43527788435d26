import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '../../../../../domain/chargeLimits';
import { CARD_FUNDINGS, resolveCardFunding } from '../../../../../domain/saleMethods';
import { Chip, Row, TextField } from '../../../../design-system';
import type { ChargeDraft } from '../../../../shared/redux/chargeDraftSlice';
import { LinkExpiryChip } from './LinkExpiryChip';

interface DraftChipsProps {
  draft: ChargeDraft;
  onChange: (changes: Partial<ChargeDraft>) => void;
}

/** Credit or debit, where the method takes both, a link's expiry, and the description. */
export function DraftChips({ draft, onChange }: DraftChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isEditingDescription, setIsEditingDescription] = useState(false);

  if (isEditingDescription) {
    return (
      <TextField
        autoFocus
        isLabelHidden
        label={t('charge.amount.description')}
        placeholder={t('charge.amount.descriptionPlaceholder')}
        icon={Pencil}
        value={draft.description}
        maxLength={MAX_DESCRIPTION_LENGTH}
        returnKeyType="done"
        onChangeText={description => onChange({ description })}
        onBlur={() => setIsEditingDescription(false)}
      />
    );
  }

  const description = draft.description.trim();
  const fundings = CARD_FUNDINGS.filter(
    funding => resolveCardFunding(draft.method, funding) === funding,
  );
  return (
    <Row gap="sm" justify="center">
      {fundings.length > 1 && (
        <Row gap="sm">
          {fundings.map(cardFunding => (
            <Chip
              key={cardFunding}
              label={t(`charge.amount.fundings.${cardFunding}`)}
              isSelected={cardFunding === draft.cardFunding}
              onPress={() => onChange({ cardFunding })}
            />
          ))}
        </Row>
      )}
      {draft.method === 'link' && (
        <Row>
          <LinkExpiryChip
            expiresInDays={draft.expiresInDays}
            onChange={expiresInDays => onChange({ expiresInDays })}
          />
        </Row>
      )}
      <Chip
        icon={description ? Pencil : Plus}
        label={description || t('charge.amount.description')}
        onPress={() => setIsEditingDescription(true)}
      />
    </Row>
  );
}
