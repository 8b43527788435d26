import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList, ListRow, Sheet } from '../../../design-system';
import type { Lookup } from '../../../hooks/outgoing/useLookup';
import { useStartOutgoingFlow } from '../../../hooks/outgoing/useStartOutgoingFlow';
import { toP2pDraft } from '../../../hooks/p2p/useP2pLookup';
import type { P2pRecipient } from '../../../services/api/schema.generated';

interface P2pRecipientSheetProps {
  p2pLookup: Lookup<string, P2pRecipient[]>;
}

/** Opens when several accounts match, such as the businesses of one owner's phone. */
export function P2pRecipientSheet({ p2pLookup }: P2pRecipientSheetProps): ReactElement {
  const { t } = useTranslation();
  const startOutgoingFlow = useStartOutgoingFlow();
  const recipients = p2pLookup.result ?? [];

  function selectRecipient(recipient: P2pRecipient): void {
    p2pLookup.reset();
    startOutgoingFlow(toP2pDraft(recipient));
  }

  return (
    <Sheet
      isOpen={recipients.length > 1}
      onClose={p2pLookup.reset}
      title={t('p2p.chooseTitle')}
      subtitle={t('p2p.chooseMessage')}
      closeLabel={t('common.close')}
    >
      <DividedList>
        {recipients.map(recipient => (
          <ListRow
            key={recipient.accountId}
            icon={Store}
            title={recipient.name}
            subtitle={[recipient.tradeName, recipient.maskedTaxId].filter(Boolean).join('\n')}
            hasChevron
            onPress={() => selectRecipient(recipient)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
