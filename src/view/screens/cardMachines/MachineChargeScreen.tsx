import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, PageTitle, Screen, SIZES } from '../../../design-system';
import { machineChargeOperation } from '../../../hooks/cardMachines/machineChargeOperation';
import { useCardMachines } from '../../../hooks/cardMachines/useCardMachines';
import type { ChargeQuote } from '../../../hooks/charge/chargeQuote';
import { useChargeTexts } from '../../../hooks/charge/useChargeTexts';
import { useConfirmedQuote } from '../../../hooks/charge/useConfirmedQuote';
import { useSubmitPayment } from '../../../hooks/payments/useSubmitPayment';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { CardMachine } from '../../../services/api/schema.generated';
import { CardPaymentHeader } from '../../elements/CardPaymentHeader';
import { CardPrompt } from '../../elements/CardPrompt';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { SALE_METHOD_ICONS } from '../../elements/saleDisplay';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ChargeErrorBanner } from '../charge/ChargeErrorBanner';
import { CardMachineList } from './CardMachineList';
import { PairMachineButton } from './PairMachineButton';

function SendingView({ quote, name }: { quote: ChargeQuote; name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      width="form"
      isCentered
      header={<CardPaymentHeader terms={quote} />}
      // Keeps the layout of the waiting screen, which replaces this one.
      footer={<Column style={{ height: SIZES.button }} />}
    >
      <CardPrompt
        icon={SALE_METHOD_ICONS.machine}
        amountCents={quote.buyerTotalCents}
        title={t('cardMachine.sending')}
        message={name}
      />
    </Screen>
  );
}

/** Sends the charge to the only machine at once; otherwise asks to choose or to pair one. */
export function MachineChargeScreen({
  route,
}: StaticScreenProps<{ quote: ChargeQuote }>): ReactElement {
  const { t } = useTranslation();
  const { formatChargeSummary } = useChargeTexts();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { data: machines, isLoadingError, refetch } = useCardMachines();
  const submission = useSubmitPayment(machineChargeOperation);
  const quote = useConfirmedQuote(route.params.quote, submission.error);
  const [selectedMachine, setSelectedMachine] = useState<CardMachine>();
  const onlyMachine = machines?.length === 1 ? machines[0] : undefined;
  const isEmpty = machines?.length === 0;

  function sendCharge(machine: CardMachine): void {
    setSelectedMachine(machine);
    submission.run({ ...quote, cardMachineId: machine.id }, undefined);
  }

  const sendFirstCharge = useEffectEvent(sendCharge);
  useEffect(() => {
    if (isFocused && onlyMachine && !selectedMachine) {
      sendFirstCharge(onlyMachine);
    }
  }, [isFocused, onlyMachine, selectedMachine]);

  const targetMachine = selectedMachine ?? onlyMachine;
  if (targetMachine && !submission.error) {
    return <SendingView quote={quote} name={targetMachine.name} />;
  }
  return (
    <Screen
      width="form"
      header={
        <ScreenHeader title={t('sales.method.machine')} subtitle={formatChargeSummary(quote)} />
      }
      banner={<OfflineBanner />}
      footer={isEmpty && <PairMachineButton />}
      isCentered={isEmpty || isLoadingError}
      onRefresh={refetch}
    >
      {machines?.length ? <PageTitle title={t('cardMachine.chooseQuestion')} /> : null}
      <ChargeErrorBanner error={submission.error} quote={quote} />
      <CardMachineList isDisabled={isOffline} onSelect={sendCharge} />
    </Screen>
  );
}
