import { zodResolver } from '@hookform/resolvers/zod';
import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, PageTitle, Screen } from '../../../design-system';
import { useCardMachineAction, useCardMachines } from '../../../hooks/cardMachines/useCardMachines';
import { hasErrorCode } from '../../../services/api/ApiError';
import { pairCardMachine } from '../../../services/api/cardMachines';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { FormField } from '../../elements/FormField';
import { OnlineButton } from '../../elements/OnlineButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { DiscardNamePrompt } from './DiscardNamePrompt';
import { createPairingSchema } from './machineSchemas';

export function PairCardMachineScreen(): ReactElement {
  const { t } = useTranslation();
  const machineCount = useCardMachines().data?.length ?? 0;
  const pairing = useCardMachineAction(pairCardMachine, t('cardMachine.pair.done'));
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createPairingSchema(t)),
    defaultValues: {
      pairingCode: '',
      name: t('cardMachine.name.default', { count: machineCount + 1 }),
    },
  });
  const submitForm = handleSubmit(request => pairing.run(request));
  const isCodeRefused = hasErrorCode(pairing.error, 'invalid_pairing_code');

  useEffect(() => {
    if (isCodeRefused) {
      setError('pairingCode', { message: t('errors.invalid_pairing_code') }, { shouldFocus: true });
    }
  }, [isCodeRefused, setError, t]);

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('cardMachine.pair.title')} />}
      footer={
        <>
          <ErrorBanner error={isCodeRefused ? null : pairing.error} />
          <OnlineButton
            label={t('cardMachine.pair.submit')}
            isLoading={pairing.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <PageTitle
        title={t('cardMachine.pair.question')}
        description={t('cardMachine.pair.instructions')}
      />
      <Card gap="lg">
        <FormField
          control={control}
          name="pairingCode"
          label={t('cardMachine.pair.code')}
          icon={Hash}
          placeholder="000 000"
          keyboardType="number-pad"
          autoComplete="off"
          autoFocus
          {...getNextFieldProps(() => setFocus('name'))}
        />
        <FormField
          control={control}
          name="name"
          label={t('cardMachine.name.label')}
          hint={t('cardMachine.name.hint')}
          icon={Tag}
          autoComplete="off"
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <DiscardNamePrompt isEnabled={formState.dirtyFields.name === true && !pairing.isPending} />
    </Screen>
  );
}
