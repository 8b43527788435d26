import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard, PageTitle, Screen, SectionLabel, TextField } from '../../../design-system';
import { useLookupField } from '../../../hooks/outgoing/useLookupField';
import { useStartOutgoingFlow } from '../../../hooks/outgoing/useStartOutgoingFlow';
import { toP2pDraft, useP2pLookup } from '../../../hooks/p2p/useP2pLookup';
import { OnlineButton } from '../../elements/OnlineButton';
import { PasteButton } from '../../elements/PasteButton';
import { RecipientRow } from '../../elements/RecipientRow';
import { ScreenHeader } from '../../elements/ScreenHeader';

export function P2pRecipientScreen(): ReactElement {
  const { t } = useTranslation();
  const p2pLookup = useP2pLookup();
  const startOutgoingFlow = useStartOutgoingFlow();
  const field = useLookupField(p2pLookup, t('p2p.missingSearchText'));
  const recipients = p2pLookup.result ?? [];

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('p2p.title')} subtitle={t('p2p.subtitle')} />}
      footer={
        <OnlineButton
          label={t('p2p.search')}
          isLoading={p2pLookup.isPending}
          onPress={field.submitValue}
        />
      }
    >
      <PageTitle title={t('p2p.heading')} />
      <Card>
        <TextField
          {...field.inputProps}
          label={t('p2p.phoneOrTaxId')}
          hint={t('p2p.searchHint')}
          icon={Search}
          trailing={<PasteButton onPaste={field.submitText} />}
          autoFocus
          // A CNPJ can contain letters, which a number pad lacks.
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
        />
      </Card>
      {recipients.length > 1 && (
        <>
          <SectionLabel label={t('p2p.chooseAccount')} />
          <ListCard>
            {recipients.map(recipient => {
              const draft = toP2pDraft(recipient);
              return (
                <RecipientRow
                  key={recipient.accountId}
                  recipient={draft.recipient}
                  icon={Store}
                  onPress={() => startOutgoingFlow(draft)}
                />
              );
            })}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
