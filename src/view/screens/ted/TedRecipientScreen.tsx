import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../design-system';
import type { BankAccount } from '../../../hooks/outgoing/outgoingPayment';
import { useStartOutgoingFlow } from '../../../hooks/outgoing/useStartOutgoingFlow';
import { toTedDraft } from '../../../hooks/ted/toTedDraft';
import { useBanks } from '../../../hooks/ted/useBanks';
import { DiscardPrompt } from '../../elements/DiscardPrompt';
import { OnlineButton } from '../../elements/OnlineButton';
import { PlaceholderScreen } from '../../elements/PlaceholderScreen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { AccountFields, HolderFields } from './TedFields';
import { TedFormSkeleton } from './TedFormSkeleton';
import { createTedSchema } from './tedSchema';

const EMPTY_BANK_ACCOUNT: BankAccount = {
  bankCode: '',
  branch: '',
  accountNumber: '',
  accountType: 'checking',
  holderName: '',
  holderTaxId: '',
};

export function TedRecipientScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBanks();
  const banks = query.data;
  const startOutgoingFlow = useStartOutgoingFlow();
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createTedSchema(t)),
    defaultValues: EMPTY_BANK_ACCOUNT,
  });
  const { isDirty } = form.formState;
  const header = <ScreenHeader title={t('ted.title')} subtitle={t('ted.subtitle')} />;

  if (!banks) {
    return (
      <PlaceholderScreen header={header} query={query}>
        <TedFormSkeleton />
      </PlaceholderScreen>
    );
  }

  const submitForm = form.handleSubmit(bankAccount => {
    const bank = banks.find(({ code }) => code === bankAccount.bankCode);
    startOutgoingFlow(toTedDraft(bankAccount, bank?.name ?? null));
  });

  return (
    <Screen
      width="form"
      header={header}
      footer={<OnlineButton label={t('common.continue')} onPress={submitForm} />}
    >
      <AccountFields form={form} banks={banks} />
      <HolderFields form={form} onSubmit={submitForm} />
      <DiscardPrompt
        isEnabled={isDirty}
        title={t('ted.discard.title')}
        message={t('ted.discard.message')}
        confirmLabel={t('ted.discard.confirm')}
        cancelLabel={t('ted.discard.cancel')}
      />
    </Screen>
  );
}
