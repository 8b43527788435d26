import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Note, Screen } from '../../../design-system';
import type { OutgoingDraft } from '../../../hooks/outgoing/outgoingPayment';
import { useBalanceCheck } from '../../../hooks/outgoing/useBalanceCheck';
import { useOutgoingDetails } from '../../../hooks/outgoing/useOutgoingDetails';
import { useFormatters } from '../../../hooks/useFormatters';
import { AmountArea } from '../../elements/AmountArea';
import { AmountDisplay } from '../../elements/AmountDisplay';
import { AmountKeypad } from '../../elements/AmountKeypad';
import { OnlineButton } from '../../elements/OnlineButton';
import { RecipientRow } from '../../elements/RecipientRow';
import { ScreenHeader } from '../../elements/ScreenHeader';

export function OutgoingAmountScreen({
  route,
}: StaticScreenProps<{ draft: OutgoingDraft; initialAmountCents?: number }>): ReactElement {
  const { draft, initialAmountCents = 0 } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { title, amountLabel, recipientIcon } = useOutgoingDetails(draft.target);
  const [amountCents, setAmountCents] = useState(initialAmountCents);
  const { availableCents, isInsufficient } = useBalanceCheck(amountCents);

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={title} />}
      footer={
        <OnlineButton
          label={amountCents === 0 ? t('outgoing.enterAmount') : t('common.continue')}
          isDisabled={amountCents === 0 || isInsufficient}
          onPress={() =>
            navigation.navigate('OutgoingReview', { payment: { ...draft, amountCents } })
          }
        />
      }
    >
      <ListCard>
        <RecipientRow recipient={draft.recipient} icon={recipientIcon} numberOfLines={1} />
      </ListCard>
      <AmountArea justify="center" gap="xs">
        <AmountDisplay
          label={amountLabel}
          amountCents={amountCents}
          error={isInsufficient ? t('errors.insufficient_balance') : undefined}
        />
        {availableCents !== undefined && (
          <Note icon={Wallet} align="center">
            {t('outgoing.available', { amount: formatMoney(availableCents) })}
          </Note>
        )}
      </AmountArea>
      <AmountKeypad amountCents={amountCents} onChange={setAmountCents} />
    </Screen>
  );
}
