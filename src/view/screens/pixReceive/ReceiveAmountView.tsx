import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, OptionSheet, Screen } from '../../../design-system';
import { useCreatePixCode } from '../../../hooks/pix/useCreatePixCode';
import type { AccountPixKey } from '../../../services/api/schema.generated';
import { formatPixKey } from '../../../shared/formatting/identifiers';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { AmountArea } from '../../elements/AmountArea';
import { AmountDisplay } from '../../elements/AmountDisplay';
import { AmountKeypad } from '../../elements/AmountKeypad';
import { OnlineButton } from '../../elements/OnlineButton';

interface KeySelectorProps {
  pixKeys: AccountPixKey[];
  selectedKey: AccountPixKey;
  onSelect: (pixKeyId: string) => void;
}

function KeySelector({ pixKeys, selectedKey, onSelect }: KeySelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasAlternatives = pixKeys.length > 1;
  return (
    <>
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t(`pix.keyTypes.${selectedKey.type}`)}
          subtitle={formatPixKey(selectedKey)}
          numberOfLines={1}
          hasChevron={hasAlternatives}
          onPress={hasAlternatives ? () => setIsOpen(true) : undefined}
        />
      </ListCard>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('pixReceive.chooseKey')}
        closeLabel={t('common.close')}
        options={pixKeys.map(pixKey => ({
          value: pixKey.id,
          label: t(`pix.keyTypes.${pixKey.type}`),
          description: formatPixKey(pixKey),
        }))}
        value={selectedKey.id}
        onChange={onSelect}
      />
    </>
  );
}

interface ReceiveAmountViewProps {
  header: ReactElement;
  pixKeys: AccountPixKey[];
  defaultKey: AccountPixKey;
}

export function ReceiveAmountView({
  header,
  pixKeys,
  defaultKey,
}: ReceiveAmountViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeCreation = useCreatePixCode();
  const [amountCents, setAmountCents] = useState(0);
  const [selectedKeyId, setSelectedKeyId] = useState(defaultKey.id);
  const selectedKey = pixKeys.find(({ id }) => id === selectedKeyId) ?? defaultKey;

  function createCode(): void {
    codeCreation.mutate(
      { pixKeyId: selectedKey.id, amountCents: amountCents || undefined },
      { onSuccess: code => navigation.navigate('PixReceiveCode', { code }) },
    );
  }

  return (
    <Screen
      width="form"
      header={header}
      footer={
        <OnlineButton
          label={t(amountCents === 0 ? 'pixReceive.createOpenCode' : 'pixReceive.createCode')}
          isLoading={codeCreation.isPending}
          onPress={createCode}
        />
      }
    >
      <KeySelector pixKeys={pixKeys} selectedKey={selectedKey} onSelect={setSelectedKeyId} />
      <AmountArea justify="center">
        <AmountDisplay
          label={t('pixReceive.amount')}
          amountCents={amountCents}
          error={codeCreation.error ? getErrorMessage(codeCreation.error, t) : undefined}
        />
      </AmountArea>
      <AmountKeypad amountCents={amountCents} onChange={setAmountCents} />
    </Screen>
  );
}
