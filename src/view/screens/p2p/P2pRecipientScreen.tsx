import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PageTitle, Screen, TextField } from '../../../design-system';
import { useLookupField } from '../../../hooks/outgoing/useLookupField';
import { useP2pLookup } from '../../../hooks/p2p/useP2pLookup';
import { OnlineButton } from '../../elements/OnlineButton';
import { PasteButton } from '../../elements/PasteButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { P2pRecipientSheet } from './P2pRecipientSheet';

export function P2pRecipientScreen(): ReactElement {
  const { t } = useTranslation();
  const p2pLookup = useP2pLookup();
  const field = useLookupField(p2pLookup, t('p2p.missingSearchText'));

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
      <P2pRecipientSheet p2pLookup={p2pLookup} />
    </Screen>
  );
}
