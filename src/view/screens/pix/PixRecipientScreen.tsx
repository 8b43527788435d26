import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, Note, PageTitle, Screen } from '../../../design-system';
import { useStartOutgoingFlow } from '../../../hooks/outgoing/useStartOutgoingFlow';
import { toPixDraft, usePixLookup } from '../../../hooks/pix/usePixLookup';
import type { PixLookup } from '../../../services/api/schema.generated';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { FormField } from '../../elements/FormField';
import { OnlineButton } from '../../elements/OnlineButton';
import { PasteButton } from '../../elements/PasteButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PixRecipientSheet } from './PixRecipientSheet';

export function PixRecipientScreen(): ReactElement {
  const { t } = useTranslation();
  const pixLookup = usePixLookup();
  const startOutgoingFlow = useStartOutgoingFlow();
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(
      z.object({ pixKeyOrCode: z.string().trim().min(1, t('pix.missingKey')) }),
    ),
    defaultValues: { pixKeyOrCode: '' },
  });

  function selectRecipient(lookup: PixLookup): void {
    pixLookup.reset();
    startOutgoingFlow(toPixDraft(lookup), lookup.amountCents);
  }

  const submitForm = handleSubmit(request =>
    pixLookup.mutate(request, {
      onSuccess([firstLookup, secondLookup]) {
        if (firstLookup && !secondLookup) {
          selectRecipient(firstLookup);
        }
      },
      onError: error => setError('pixKeyOrCode', { message: getErrorMessage(error, t) }),
    }),
  );

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('pix.title')} subtitle={t('pix.subtitle')} />}
      footer={
        <OnlineButton
          label={t('common.continue')}
          isLoading={pixLookup.isPending}
          onPress={submitForm}
        />
      }
    >
      <PageTitle title={t('pix.heading')} />
      <Card>
        <FormField
          control={control}
          name="pixKeyOrCode"
          label={t('pix.key')}
          hint={t('pix.keyHint')}
          icon={KeyRound}
          trailing={
            <PasteButton
              onPaste={text => setValue('pixKeyOrCode', text, { shouldValidate: true })}
            />
          }
          autoFocus
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Note icon={ShieldCheck} align="center">
        {t('pix.confirmationNote')}
      </Note>
      <PixRecipientSheet
        lookups={pixLookup.data ?? []}
        onSelect={selectRecipient}
        onClose={pixLookup.reset}
      />
    </Screen>
  );
}
