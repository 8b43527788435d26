import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Banner, Button, Card, PageTitle, Screen } from '../../../design-system';
import { useCompleteRecovery } from '../../../hooks/recovery/useOwnRecovery';
import { createNewPasswordRule } from '../../elements/form/fieldRules';
import { PasswordField } from '../../elements/form/PasswordField';
import { NewPinForm } from '../../elements/NewPinForm';
import { ScreenHeader } from '../../elements/ScreenHeader';

/** Asks for the new password and then the new PIN, and saves both in one request. */
export function NewCredentialsView(): ReactElement {
  const { t } = useTranslation();
  const [isPinStep, setIsPinStep] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(z.object({ password: createNewPasswordRule(t) })),
    defaultValues: { password: '' },
  });
  const completeRecovery = useCompleteRecovery(getValues('password'));
  const header = <ScreenHeader title={t('recovery.title')} />;
  const submitPassword = handleSubmit(() => {
    Keyboard.dismiss();
    setIsPinStep(true);
  });
  usePreventRemove(isPinStep, () => setIsPinStep(false));

  if (isPinStep) {
    return (
      <Screen width="form" header={header}>
        <NewPinForm title={t('pin.replaceTitle')} savePin={completeRecovery} />
      </Screen>
    );
  }
  return (
    <Screen
      width="form"
      header={header}
      footer={<Button label={t('common.continue')} onPress={submitPassword} />}
    >
      <Banner tone="success" icon={ShieldCheck} title={t('recovery.approved.title')} />
      <PageTitle
        title={t('recovery.approved.heading')}
        description={t('recovery.approved.description')}
      />
      <Card>
        <PasswordField
          control={control}
          name="password"
          label={t('recovery.approved.password')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => submitPassword()}
        />
      </Card>
    </Screen>
  );
}
