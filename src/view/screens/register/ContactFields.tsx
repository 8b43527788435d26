import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../design-system';
import { EmailField } from '../../elements/form/EmailField';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { PasswordField } from '../../elements/form/PasswordField';
import { PhoneField } from '../../elements/form/PhoneField';
import type { SectionFieldsProps } from './useApplicationForm';

export function ContactFields({ form, onSubmit }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const hasPassword = form.getValues('password') !== undefined;
  const lastFieldProps = { returnKeyType: 'done', onSubmitEditing: onSubmit } as const;

  return (
    <Card gap="lg">
      <PhoneField
        control={control}
        name="phone"
        label={t('register.contact.phone')}
        {...getNextFieldProps(() => setFocus('email'))}
      />
      <EmailField
        control={control}
        name="email"
        label={t('signIn.email')}
        textContentType="username"
        {...(hasPassword ? getNextFieldProps(() => setFocus('password')) : lastFieldProps)}
      />
      {hasPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.password')}
          autoComplete="new-password"
          {...lastFieldProps}
        />
      )}
    </Card>
  );
}
