import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../services/api/ApiError';

/** Shows a `wrong_password` refusal on the field `name`, and returns any other `requestError`. */
export function useWrongPasswordError<Values extends FieldValues>(
  requestError: Error | null,
  setError: UseFormSetError<Values>,
  name: FieldPath<Values>,
): Error | null {
  const { t } = useTranslation();
  const isPasswordWrong = hasErrorCode(requestError, 'wrong_password');

  useEffect(() => {
    if (isPasswordWrong) {
      setError(name, { message: t('errors.wrong_password') }, { shouldFocus: true });
    }
  }, [requestError, isPasswordWrong, setError, name, t]);

  return isPasswordWrong ? null : requestError;
}
