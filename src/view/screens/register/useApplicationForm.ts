import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { get, set, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../services/api/ApiError';
import type { ErrorCode } from '../../../services/api/schema.generated';
import { translateErrorCode } from '../../../shared/i18n/getErrorMessage';
import {
  createApplicationSchema,
  FIELDS_BY_SECTION,
  SECTIONS,
  type ApplicationField,
  type ApplicationValues,
  type Section,
} from './applicationSchema';

/** A field whose value the server refused, such as an e-mail that is taken. */
export interface FieldRefusal {
  section: Section;
  field: ApplicationField;
  code: ErrorCode;
}

export interface ApplicationForm extends UseFormReturn<ApplicationValues> {
  /** The section on screen. */
  section: Section;
  setSection(section: Section): void;
  /** Shows the errors of `fields`, focuses the first invalid one and resolves to their validity. */
  validateFields(fields: ApplicationField[]): Promise<boolean>;
  /** Opens the field's section, and keeps the field invalid while it has its current value. */
  showRefusal(refusal: FieldRefusal | undefined): void;
}

export function findFieldRefusal(error: Error | null): FieldRefusal | undefined {
  const fieldError = error instanceof ApiError ? error.fieldErrors[0] : undefined;
  for (const section of SECTIONS) {
    const field = FIELDS_BY_SECTION[section].find(name => name === fieldError?.field);
    if (field && fieldError) {
      return { section, field, code: fieldError.code };
    }
  }
  return undefined;
}

export function useApplicationForm(
  defaultValues: ApplicationValues,
  initialSection: Section,
  requestError: Error | null,
): ApplicationForm {
  const { t } = useTranslation();
  const [section, setSection] = useState(initialSection);
  const [refusal, setRefusal] = useState<FieldRefusal & { value: unknown }>();
  const form = useForm<ApplicationValues>({
    defaultValues,
    mode: 'onTouched',
    resolver: async (values, context, options) => {
      const schema = createApplicationSchema(t, values.taxType);
      const result = await zodResolver(schema)(values, context, options);
      if (refusal && get(values, refusal.field) === refusal.value) {
        const message = translateErrorCode(refusal.code, t);
        set(result.errors, refusal.field, { type: 'server', message });
      }
      return result;
    },
  });
  const { getValues, setValue, trigger } = form;

  const validateFields = useCallback(
    (fields: ApplicationField[]) => {
      // Only a touched field is validated again while the user corrects it.
      fields.forEach(field => setValue(field, getValues(field), { shouldTouch: true }));
      return trigger(fields, { shouldFocus: true });
    },
    [getValues, setValue, trigger],
  );
  const showRefusal = useCallback(
    (nextRefusal: FieldRefusal | undefined) => {
      if (nextRefusal) {
        setSection(nextRefusal.section);
        setRefusal({ ...nextRefusal, value: getValues(nextRefusal.field) });
      }
    },
    [getValues],
  );

  useEffect(() => showRefusal(findFieldRefusal(requestError)), [requestError, showRefusal]);
  useEffect(() => {
    if (refusal) {
      validateFields([refusal.field]);
    }
  }, [refusal, validateFields]);

  return { ...form, section, setSection, validateFields, showRefusal };
}

export interface SectionFieldsProps {
  form: ApplicationForm;
  onSubmit(): void;
}
