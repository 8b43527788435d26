import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Screen } from '../../../design-system';
import { useCardMachineAction } from '../../../hooks/cardMachines/useCardMachines';
import { useFormatters } from '../../../hooks/useFormatters';
import { removeCardMachine, renameCardMachine } from '../../../services/api/cardMachines';
import type { CardMachine } from '../../../services/api/schema.generated';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { FormField } from '../../elements/FormField';
import { OnlineButton } from '../../elements/OnlineButton';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { DiscardNamePrompt } from './DiscardNamePrompt';
import { createRenameSchema } from './machineSchemas';
import { RemoveMachineButton } from './RemoveMachineButton';

export function CardMachineScreen({
  route,
}: StaticScreenProps<{ machine: CardMachine }>): ReactElement {
  const { machine } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const renaming = useCardMachineAction(renameCardMachine, t('cardMachine.name.saved'));
  const removal = useCardMachineAction(removeCardMachine, t('cardMachine.remove.done'));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createRenameSchema(t)),
    defaultValues: { name: machine.name },
  });
  const submitForm = handleSubmit(({ name }) => renaming.run({ id: machine.id, name }));

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={machine.name} subtitle={t('sales.method.machine')} />}
      footer={
        <>
          <ErrorBanner error={renaming.error} />
          <OnlineButton
            label={t('cardMachine.name.save')}
            isLoading={renaming.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('cardMachine.name.label')}
          icon={Tag}
          autoComplete="off"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Card paddingY="md">
        <DetailRow label={t('cardMachine.model')} value={machine.model} />
        <DetailRow label={t('cardMachine.serialNumber')} value={machine.serialNumber} />
        <DetailRow label={t('cardMachine.pairedAt')} value={formatDateTime(machine.createdAt)} />
      </Card>
      <RemoveMachineButton machine={machine} removal={removal} />
      <DiscardNamePrompt
        isEnabled={formState.isDirty && !renaming.isPending && !removal.isPending}
      />
    </Screen>
  );
}
