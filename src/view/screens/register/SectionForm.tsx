import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Note } from '../../../design-system';
import { DiscardPrompt } from '../../elements/DiscardPrompt';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { AddressFields } from './AddressFields';
import { FIELDS_BY_SECTION } from './applicationSchema';
import { ContactFields } from './ContactFields';
import { IdentityFields } from './IdentityFields';
import { StepScreen } from './StepScreen';
import { findFieldRefusal, type ApplicationForm } from './useApplicationForm';

const FIELD_GROUPS = { identity: IdentityFields, contact: ContactFields, address: AddressFields };

interface SectionFormProps {
  form: ApplicationForm;
  mode: 'register' | 'edit';
  request: { isPending: boolean; error: Error | null };
  /** Called when every field of the current section is valid. */
  onSubmit(): void;
}

export function SectionForm({ form, mode, request, onSubmit }: SectionFormProps): ReactElement {
  const { t } = useTranslation();
  const formState = useFormState({ control: form.control });
  const { section } = form;
  const fields = FIELDS_BY_SECTION[section];
  const FieldGroup = FIELD_GROUPS[section];
  const isFirstStep = mode === 'edit' || section === 'identity';

  async function submitSection(): Promise<void> {
    if (await form.validateFields(fields)) {
      Keyboard.dismiss();
      onSubmit();
    }
  }

  const footer = (
    <>
      <ErrorBanner error={findFieldRefusal(request.error) ? null : request.error} />
      <Button
        label={mode === 'edit' ? t('register.save') : t('common.continue')}
        isDisabled={fields.some(field => form.getFieldState(field, formState).invalid)}
        disabledReason={t('register.invalidFields')}
        isLoading={request.isPending}
        onPress={submitSection}
      />
    </>
  );

  return (
    <StepScreen step={section} hasProgress={mode === 'register'} footer={footer}>
      <FieldGroup form={form} onSubmit={submitSection} />
      <Note icon={Lock} align="center">
        {t('register.privacyNote')}
      </Note>
      <DiscardPrompt
        isEnabled={formState.isDirty && isFirstStep && !request.isPending}
        title={t('register.discard.title')}
        message={t('register.discard.message')}
        confirmLabel={t('register.discard.confirm')}
        cancelLabel={t('register.discard.cancel')}
      />
    </StepScreen>
  );
}
