import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, PageTitle, Screen } from '../../../design-system';
import { useCreatePixKey } from '../../../hooks/pix/usePixKeys';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { formatPixKey } from '../../../shared/formatting/identifiers';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { EmailField } from '../../elements/form/EmailField';
import { createEmailRule, createPhoneRule } from '../../elements/form/fieldRules';
import { PhoneField } from '../../elements/form/PhoneField';
import { OnlineButton } from '../../elements/OnlineButton';
import { ScreenHeader } from '../../elements/ScreenHeader';

const CONTACT_INPUTS = {
  email: { Field: EmailField, createRule: createEmailRule },
  phone: { Field: PhoneField, createRule: createPhoneRule },
};

export function PixKeyContactScreen({
  route,
}: StaticScreenProps<{ type: 'email' | 'phone' }>): ReactElement {
  const { type } = route.params;
  const { Field, createRule } = CONTACT_INPUTS[type];
  const { t } = useTranslation();
  const navigation = useNavigation();
  const merchant = useMerchant();
  const keyCreation = useCreatePixKey();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ value: createRule(t) })),
    defaultValues: { value: formatPixKey({ type, value: merchant[type] }) },
  });

  const submitForm = handleSubmit(({ value }) =>
    keyCreation.mutate(
      { type, value },
      {
        onSuccess: pixKey => navigation.navigate('PixKeyConfirmation', { pixKey }),
        onError: error => setError('value', { message: getErrorMessage(error, t) }),
      },
    ),
  );

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('pixKeys.newKey')} />}
      footer={
        <OnlineButton
          label={t('pixKeys.sendCode')}
          isLoading={keyCreation.isPending}
          onPress={submitForm}
        />
      }
    >
      <PageTitle title={t(`pixKeys.contactHeadings.${type}`)} />
      <Card>
        <Field
          control={control}
          name="value"
          label={t(`pix.keyTypes.${type}`)}
          hint={t(`pixKeys.visibilityNote.${merchant.taxType}`)}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </Screen>
  );
}
